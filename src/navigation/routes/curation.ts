import type { RecordType } from '../../../domain/catalogue/kinds';
import type { OwnedType } from '../../../domain/catalogue/tables';
import type { ListingType } from '../../../domain/curation/calls';
import { ClaimProducerScreen } from '../../screens/curation/ClaimProducerScreen';
import { EditListingScreen } from '../../screens/curation/EditListingScreen';
import { FlagScreen } from '../../screens/curation/FlagScreen';
import { ManageProducerScreen } from '../../screens/curation/ManageProducerScreen';
import { ModerationScreen } from '../../screens/curation/ModerationScreen';
import { MySuggestionsScreen } from '../../screens/curation/MySuggestionsScreen';
import { ProducerConsoleScreen } from '../../screens/curation/ProducerConsoleScreen';
import { SuggestScreen } from '../../screens/curation/SuggestScreen';
import type { Screens } from '../types';

export type CurationParams = {
  Suggest: { type?: ListingType; name?: string; producerId?: string } | undefined;
  Flag: { type: RecordType | 'question'; id: string };
  MySuggestions: undefined;
  ClaimProducer: { id: string };
  ProducerConsole: undefined;
  ManageProducer: { id: string };
  EditListing: { type: ListingType; id: string } | { type: OwnedType; producerId: string };
  Moderation: undefined;
};

export const curationScreens: Screens<CurationParams> = {
  Suggest: SuggestScreen,
  Flag: FlagScreen,
  MySuggestions: MySuggestionsScreen,
  ClaimProducer: ClaimProducerScreen,
  ProducerConsole: ProducerConsoleScreen,
  ManageProducer: ManageProducerScreen,
  EditListing: EditListingScreen,
  Moderation: ModerationScreen,
};
