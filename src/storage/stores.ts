import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

export type Store = AsyncStorage;

/** The sign-in's tokens. Signing out clears it. */
export const authStore = createAsyncStorage('auth');
/** What belongs to the phone and to no account. */
export const deviceStore = createAsyncStorage('device');

const userStores: Record<string, Store> = {};

/** Everything one account keeps on this phone. Deleting the account clears it. */
export const userStore = (uid: string) => (userStores[uid] ??= createAsyncStorage(`user-${uid}`));
