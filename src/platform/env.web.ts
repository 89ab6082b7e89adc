/** Defined by Vite. */
declare const __APP_ENV__: Record<string, unknown>;

export const env = __APP_ENV__;
