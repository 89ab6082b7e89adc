import type { curationCalls } from '../../../domain/curation/calls';
import type { Feature } from '../shared/feature';

export const curation: Feature<typeof curationCalls> = { handlers: {} };
