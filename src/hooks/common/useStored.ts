import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { reportError } from '../../platform/crashReports';
import type { StoredValue } from '../../storage/storedValue';
import type { Store } from '../../storage/stores';

interface Cell<Value> {
  state: { loaded: boolean; value: Value | undefined };
  loading?: Promise<void>;
  listeners: Set<() => void>;
}

// One cell for each store and value, so every screen that shows it sees a change.
const cells = new WeakMap<Store, Map<unknown, Cell<unknown>>>();

function cellOf<Value>(store: Store, stored: StoredValue<Value>): Cell<Value> {
  const ofStore = cells.get(store) ?? new Map<unknown, Cell<unknown>>();
  cells.set(store, ofStore);
  if (!ofStore.has(stored))
    ofStore.set(stored, { state: { loaded: false, value: undefined }, listeners: new Set() });
  return ofStore.get(stored) as Cell<Value>;
}

function publish<Value>(cell: Cell<Value>, value: Value | undefined) {
  cell.state = { loaded: true, value };
  cell.listeners.forEach((listener) => listener());
}

/** State that survives a restart: `[value, change, loaded]`. Pass a constant as `initial`. */
export function useStored<Value>(store: Store, stored: StoredValue<Value>, initial: Value) {
  const cell = cellOf(store, stored);
  const load = useCallback(
    () => (cell.loading ??= stored.read(store).then((value) => publish(cell, value))),
    [cell, store, stored],
  );
  useEffect(() => void load(), [load]);

  const subscribe = useCallback(
    (listener: () => void) => {
      cell.listeners.add(listener);
      return () => void cell.listeners.delete(listener);
    },
    [cell],
  );
  const { value, loaded } = useSyncExternalStore(subscribe, () => cell.state);

  const change = useCallback(
    async (next: (current: Value) => Value) => {
      if (!cell.state.loaded) await load();
      publish(cell, next(cell.state.value ?? initial));
      await stored.write(store, cell.state.value).catch(reportError);
    },
    [cell, initial, load, store, stored],
  );

  return [value ?? initial, change, loaded] as const;
}
