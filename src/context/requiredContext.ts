import { createContext, useContext } from 'react';

/** A context, and a hook that throws outside its provider. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name}Provider is missing.`);
    return value;
  }
  return [Context, useValue] as const;
}
