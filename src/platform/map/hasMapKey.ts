import { config } from '../config';

/** Mounting Google's map without a key is a native crash, which no error boundary catches. */
export const hasMapKey = () => Boolean(config.mapsKey);
