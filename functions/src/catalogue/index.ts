import type { Feature } from '../shared/feature';

export const catalogue: Feature = { handlers: {} };
