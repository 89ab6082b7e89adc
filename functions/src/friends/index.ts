import type { friendsCalls } from '../../../domain/friends/calls';
import type { Feature } from '../shared/feature';

export const friends: Feature<typeof friendsCalls> = { handlers: {} };
