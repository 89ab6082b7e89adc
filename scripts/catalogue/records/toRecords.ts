import type { Drink, Producer, Venue } from '../../../domain/catalogue/records';
import { withoutUndefined, type NonEmpty } from '../collections';
import type { Report } from '../report';
import type { PlacedRow } from '../rows';
import type { Draft } from './draft';
import { draftDrinks } from './draftDrinks';
import { draftProducer } from './draftProducer';
import { draftVenues } from './draftVenues';
import type { IdBook } from './idBook';

/** Makes each group of rows one producer, with its venues and drinks. */
export function toRecords(groups: NonEmpty<PlacedRow>[], book: IdBook, report: Report) {
  function withIds<T>(type: string, drafts: Draft<T>[]) {
    const ids = book.assign(type, drafts);
    return drafts.map(({ record }, at) => withoutUndefined({ id: ids[at]!, ...record }));
  }
  const producers: Producer[] = withIds('producer', groups.map(draftProducer));
  const venues: Venue[] = withIds(
    'venue',
    groups.flatMap((rows, at) => draftVenues(rows, producers[at]!)),
  );
  const drinks: Drink[] = withIds(
    'drink',
    groups.flatMap((rows, at) => draftDrinks(rows, producers[at]!, report)),
  );
  return { producers, venues, drinks };
}
