import { Refusal } from '../../../domain/calls/refusal';
import type { SignInContext } from '../shared/feature';
import { auth } from '../shared/firebase';
import { readDisplayName, settingsRef } from '../shared/users';

export async function exportMyData(_input: object, { uid, now, account, features }: SignInContext) {
  if (!account) throw new Refusal('common.errors.noAccount');
  const [{ email }, displayName, settings, sections] = await Promise.all([
    auth.getUser(uid),
    readDisplayName(uid),
    settingsRef(uid).get(),
    Promise.all(features.map((feature) => feature.exportUser?.(uid))),
  ]);
  const head = {
    version: 1,
    exportedAt: new Date(now).toISOString(),
    account: { id: uid, email, displayName, ...account },
    settings: settings.data(),
  };
  return { json: JSON.stringify(Object.assign(head, ...sections)) };
}
