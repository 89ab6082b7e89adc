import type { learnCalls } from '../../../domain/learn/calls';
import type { Feature } from '../shared/feature';

export const learn: Feature<typeof learnCalls> = { handlers: {} };
