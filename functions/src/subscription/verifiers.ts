import { LOCAL_STORE, purchaseSchema, type Purchase } from '../../../domain/subscription/purchase';

/** Asks a store what a token stands for. Undefined if the store does not know it. */
type Verifier = (token: string) => Promise<Purchase | undefined>;

async function readLocalToken(token: string): Promise<Purchase | undefined> {
  try {
    return purchaseSchema.parse(JSON.parse(token));
  } catch {
    return undefined;
  }
}

/** By store name. Anyone can write a local token, so only the emulator believes one. */
export function verifiers(): Map<string, Verifier> {
  const byStore = new Map<string, Verifier>();
  if (process.env.FUNCTIONS_EMULATOR === 'true') byStore.set(LOCAL_STORE, readLocalToken);
  return byStore;
}
