import type { RecordType } from '../../../domain/catalogue/kinds';
import type { Screens } from '../types';

export type CurationParams = {
  Suggest: { type?: Exclude<RecordType, 'region'>; name?: string } | undefined;
  Flag: { type: RecordType | 'question'; id: string };
  ClaimProducer: { id: string };
  ProducerConsole: undefined;
  Moderation: undefined;
  MySuggestions: undefined;
};

export const curationScreens: Screens<CurationParams> = {};
