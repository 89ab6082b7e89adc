import type { subscriptionCalls } from '../../../domain/subscription/calls';
import type { Feature } from '../shared/feature';

export const subscription: Feature<typeof subscriptionCalls> = { handlers: {} };
