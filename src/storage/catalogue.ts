import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The catalogue's packs. They hold nothing personal, so all accounts on a phone share them. */
export const catalogueStore = createAsyncStorage('catalogue');
