import timeZoneAt from '@photostructure/tz-lookup';
import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import type { Editor } from '../../../domain/catalogue/editors';
import { collectionOf, type RecordType } from '../../../domain/catalogue/kinds';
import type { AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import type { Venue } from '../../../domain/catalogue/records';
import { applyChanges, blankRecord } from '../../../domain/curation/applyChanges';
import {
  differingFrom,
  fieldsOf,
  isSame,
  namesIn,
  type Fields,
} from '../../../domain/curation/fields';
import { foldText } from '../../../domain/text';
import { readRecord, saveRecord, type RecordChange } from '../catalogue/saveRecord';
import { db } from '../shared/firebase';

interface Edit {
  type: RecordType;
  changes: Fields;
  by: Editor;
  now: number;
}

export async function requireRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
) {
  const record = await readRecord(type, id, transaction);
  if (!record) throw new Refusal('common.errors.notFound');
  return record;
}

const ownedBy = (type: RecordType, producerId: string) =>
  db.collection(collectionOf(type)).where('producerId', '==', producerId);

// A chain's venues share a name, so the place counts too.
const identityOf = ({ name, town, address }: Fields) => foldText([name, town, address].join('|'));

export async function refuseDuplicate(transaction: Transaction, type: RecordType, fields: Fields) {
  const candidates = fields.producerId
    ? ownedBy(type, fields.producerId)
    : db
        .collection(collectionOf(type))
        .where('regionId', '==', fields.regionId)
        .where('name', '==', fields.name);
  const { docs } = await transaction.get(candidates.select('name', 'town', 'address', 'retired'));
  if (
    docs.some(
      (listed) => !listed.get('retired') && identityOf(listed.data()) === identityOf(fields),
    )
  )
    throw new Refusal('curation.errors.alreadyListed');
}

/** The producer and region that the changes name. Refuses one that does not exist. */
export async function readNamed(transaction: Transaction, { producerId, regionId }: Fields) {
  return {
    owner: producerId ? await requireRecord(transaction, 'producer', producerId) : undefined,
    region: regionId ? await requireRecord(transaction, 'region', regionId) : undefined,
  };
}

async function closedVenuesOf(transaction: Transaction, producerId: string) {
  const { docs } = await transaction.get(ownedBy('venue', producerId));
  return docs
    .map((venue) => venue.data() as Venue)
    .filter(({ retired }) => !retired)
    .map((venue): RecordChange => ({ type: 'venue', record: { ...venue, retired: true } }));
}

/** Reads and then writes, as `saveRecord` does. */
export async function addRecord(
  transaction: Transaction,
  id: string,
  { type, changes, ...editor }: Edit,
) {
  const { owner, region } = await readNamed(transaction, changes);
  await refuseDuplicate(transaction, type, changes);
  const record = applyChanges(blankRecord(id, changes, owner), changes, {
    ...editor,
    country: region?.country,
    timeZoneAt,
  });
  await saveRecord(transaction, editor, { type, record } as RecordChange);
}

/** Reads and then writes. It never replaces a value other than the one the editor has `seen`. */
export async function changeRecord(
  transaction: Transaction,
  stored: AnyRecord,
  { type, changes: wanted, seen, ...editor }: Edit & { seen: Fields },
) {
  const present = fieldsOf(stored);
  const changes = differingFrom(present, wanted);
  const names = namesIn(changes);
  if (names.length === 0) return;
  if (changes.producerId) throw new Refusal('common.errors.notAllowed');
  if (names.some((name) => !isSame(seen[name], present[name])))
    throw new Refusal('curation.errors.changedMeanwhile');

  const { region } = await readNamed(transaction, changes);
  // Near me must send nobody to the door of a producer that has closed.
  const venues =
    type === 'producer' && changes.retired ? await closedVenuesOf(transaction, stored.id) : [];
  const record = applyChanges(stored, changes, { ...editor, country: region?.country, timeZoneAt });
  await saveRecord(transaction, editor, { type, record } as RecordChange, ...venues);
}
