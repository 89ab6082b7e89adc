import { useAccount } from '../../context/AccountContext';
import type { StoredValue } from '../../storage/storedValue';
import { userStore } from '../../storage/stores';
import { useStored } from './useStored';

/** `useStored`, in the store of the signed-in account. */
export const useOwnStored = <Value>(stored: StoredValue<Value>, initial: Value) =>
  useStored(userStore(useAccount().uid), stored, initial);
