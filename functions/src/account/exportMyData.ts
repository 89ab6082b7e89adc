import { FieldPath } from 'firebase-admin/firestore';
import {
  LONG_LISTS,
  type ExportCursor,
  type ExportPart,
  type LongLists,
} from '../../../domain/account/dataExport';
import { Refusal } from '../../../domain/calls/refusal';
import type { SignInContext } from '../shared/feature';
import { auth } from '../shared/firebase';
import { readDisplayName, settingsRef, userRef } from '../shared/users';

const PAGE_SIZE = 500;
/** Far below the 32 MB that a deployed function may send. */
export const PART_BYTES = 2_000_000;

async function* documentsIn(uid: string, list: string, after: string | undefined) {
  const pages = userRef(uid).collection(list).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  do {
    const { docs } = await (after ? pages.startAfter(after) : pages).get();
    yield* docs;
    after = docs[PAGE_SIZE - 1]?.id;
  } while (after);
}

async function readLongLists(uid: string, from?: ExportCursor) {
  const lists: LongLists = { notes: [], saves: [], attempts: [] };
  let bytes = 0;
  for (const list of LONG_LISTS.slice(from && LONG_LISTS.indexOf(from.list))) {
    const after = list === from?.list ? from.after : undefined;
    for await (const document of documentsIn(uid, list, after)) {
      const { deleted, syncedAt: _syncedAt, ...fields } = document.data();
      if (deleted) continue;
      lists[list].push({ id: document.id, ...fields });
      bytes += Buffer.byteLength(JSON.stringify(fields));
      if (bytes > PART_BYTES) return { lists, next: { list, after: document.id } };
    }
  }
  return { lists };
}

export async function exportMyData(
  _input: object,
  { uid, now, account, features }: SignInContext,
): Promise<ExportPart> {
  if (!account) throw new Refusal('common.errors.noAccount');
  const [{ email }, displayName, settings, sections, { lists, next }] = await Promise.all([
    auth.getUser(uid),
    readDisplayName(uid),
    settingsRef(uid).get(),
    Promise.all(features.map((feature) => feature.exportUser?.(uid))),
    readLongLists(uid),
  ]);
  const head = {
    version: 1,
    exportedAt: new Date(now).toISOString(),
    account: { id: uid, email, displayName, ...account },
    settings: settings.data(),
  };
  return { json: JSON.stringify(Object.assign(head, ...sections, lists)), next };
}

export async function exportMore(
  from: ExportCursor,
  { uid, account }: SignInContext,
): Promise<ExportPart> {
  if (!account) throw new Refusal('common.errors.noAccount');
  const { lists, next } = await readLongLists(uid, from);
  return { json: JSON.stringify(lists), next };
}
