import type { Feature } from '../shared/feature';
import { foldEdits } from './foldEdits';

export const catalogue: Feature = { handlers: {}, sweep: foldEdits };
