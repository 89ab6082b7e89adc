import type { tastingCalls } from '../../../domain/tasting/calls';
import type { Feature } from '../shared/feature';

export const tasting: Feature<typeof tastingCalls> = { handlers: {} };
