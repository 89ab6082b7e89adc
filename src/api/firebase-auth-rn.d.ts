import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  /** Exported by the React Native build only, which the package's types leave out. */
  export const getReactNativePersistence:
    ((storage: ReactNativeAsyncStorage) => Persistence) | undefined;
}
