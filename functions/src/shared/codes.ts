import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { makeCode, type CodeKind } from '../../../domain/codes';
import { db } from './firebase';

export const codeRef = (kind: CodeKind, code: string) =>
  db.collection('codes').doc(`${kind}-${code}`);

/** Reserves an unused code. It reads and then writes, so call it after the transaction's other reads. */
export async function issueCode(
  transaction: Transaction,
  kind: CodeKind,
  targetId: string,
): Promise<string> {
  for (;;) {
    const code = makeCode(kind, (limit) => randomInt(limit));
    if ((await transaction.get(codeRef(kind, code))).exists) continue;
    transaction.create(codeRef(kind, code), { version: 1, kind, targetId });
    return code;
  }
}

/** The id of the user, flight or room that a code stands for. */
export async function lookUpCode(kind: CodeKind, code: string): Promise<string | undefined> {
  return (await codeRef(kind, code).get()).get('targetId') as string | undefined;
}
