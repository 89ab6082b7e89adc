import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { reasonOf } from '../../../../domain/calls/refusal';
import type { RecordType } from '../../../../domain/catalogue/kinds';
import type { ListingType } from '../../../../domain/curation/calls';
import { fieldsOf, type Fields } from '../../../../domain/curation/fields';
import { MODERATOR, newCaller, type Caller } from '../../../test/callers';
import { clientOf } from '../../../test/rules';
import { readRecord, recordRef } from '../../catalogue/saveRecord';
import { publishQuizzes } from '../../learn/publishQuizzes';
import { questions } from '../../learn/refs';
import { db } from '../../shared/firebase';
import { readAccount } from '../../shared/users';
import { finishWithdrawals } from '../moderate';
import { claimsBy, seatsAt, suggestions, suggestionsBy } from '../refs';
import { claim, claimedEstate, EVIDENCE, newEstate, refused } from './support';

let author: Caller, stranger: Caller, moderator: Caller, second: Caller;
beforeAll(async () => {
  [author, stranger, moderator, second] = await Promise.all([
    newCaller('Author'),
    newCaller('Stranger'),
    newCaller('First', MODERATOR),
    newCaller('Second', MODERATOR),
  ]);
});

async function suggest(type: ListingType, changes: Fields, id: string = randomUUID()) {
  await author.call('suggestRecord', { id, type, changes, comment: '' });
  return id;
}
async function flag(type: RecordType, recordId: string, changes: Fields, by = author) {
  const id = randomUUID();
  await by.call('flagRecord', { id, type, recordId, changes, comment: '' });
  return id;
}
async function report({ uid }: Caller) {
  const reportId = randomUUID();
  await author.call('reportUser', { reportId, userId: uid, reason: 'spam', details: '' });
  return reportId;
}
const approve = (id: string, seen?: Fields, by = moderator) =>
  by.call('decideSuggestion', { id, verdict: 'approved', seen });
const filed = async (id: string) => (await suggestions.doc(id).get()).data()!;

describe('a suggestion', () => {
  it('is filed once and applied once, even by two moderators together', async () => {
    const { producerId } = await newEstate();
    const sekt: Fields = { producerId, name: 'Sekt', category: 'wine' };
    const id = await suggest('drink', sekt);
    const twin = await suggest('drink', sekt);
    const outcomes = await Promise.all(
      [moderator, second].map((by) => approve(id, {}, by).then(() => 'done', reasonOf)),
    );
    expect(outcomes.sort()).toEqual(['curation.errors.alreadyDecided', 'done']);
    await suggest('drink', sekt, id);
    await refused(approve(twin), 'curation.errors.alreadyListed');

    const { docs } = await db.collection('drinks').where('name', '==', 'Sekt').get();
    expect(docs.map((drink) => drink.data())).toMatchObject([{ ...sekt, source: ['moderator'] }]);
    expect(await filed(id)).toMatchObject({ state: 'approved', targetId: docs[0]?.id });
  });

  it('makes a new producer even when it is filed under the id of an existing one', async () => {
    const { producer } = await newEstate();
    const id = await suggest(
      'producer',
      { name: 'Quinta Nova', kind: 'cidery', regionId: 'douro' },
      producer.id,
    );
    await approve(id);
    expect(await readRecord('producer', producer.id)).toEqual(producer);
    expect(await readRecord('producer', (await filed(id)).targetId!)).toMatchObject({
      country: 'PT',
      categories: ['cider'],
    });
  });

  it('is refused when incomplete, already listed or about nothing', async () => {
    const { producerId, drink } = await newEstate();
    await refused(suggest('drink', { producerId, name: 'No category' }), 'common.errors.badInput');
    await refused(
      suggest('drink', { producerId, name: 'spätlese', category: 'wine' }),
      'curation.errors.alreadyListed',
    );
    await refused(
      suggest('drink', { producerId: 'nobody', name: 'Orphan', category: 'wine' }),
      'common.errors.notFound',
    );
    await refused(flag('drink', 'nothing', { abv: 9 }), 'common.errors.notFound');
    await refused(flag('drink', drink.id, {}), 'common.errors.badInput');
    await refused(flag('region', 'mosel', { featured: true } as Fields), 'common.errors.badInput');
  });
});

describe('a flag', () => {
  it('changes only its own fields, and only from the value that the moderator saw', async () => {
    const { drink } = await newEstate();
    const id = await flag('drink', drink.id, { abv: 9.5 });
    await recordRef('drink', drink.id).update({ abv: 9, style: 'Sweet' });
    await refused(approve(id, { abv: 8 }), 'curation.errors.changedMeanwhile');
    await approve(id, { abv: 9 });
    expect(await readRecord('drink', drink.id)).toMatchObject({
      abv: 9.5,
      style: 'Sweet',
      grapes: ['Riesling'],
    });
  });

  it('is checked again on approval, and changes nothing when rejected', async () => {
    const { drink } = await newEstate();
    const id = await flag('drink', drink.id, { abv: 9.5 });
    await db.doc(`suggestions/${id}`).update({ 'payload.source': ['producer'] });
    await refused(approve(id, fieldsOf(drink)), 'common.errors.badInput');
    await moderator.call('decideSuggestion', {
      id,
      verdict: 'rejected',
      reply: 'The label says 8.',
    });
    await refused(approve(id, fieldsOf(drink), second), 'curation.errors.alreadyDecided');
    expect(await readRecord('drink', drink.id)).toEqual(drink);
    expect(await filed(id)).toMatchObject({ state: 'rejected', reply: 'The label says 8.' });
    expect(JSON.stringify(await filed(id))).not.toContain(moderator.uid);
  });

  it('that closes a producer closes its venues and keeps its drinks', async () => {
    const { producer, drink, venue } = await newEstate();
    await approve(await flag('producer', producer.id, { retired: true }), fieldsOf(producer));
    expect(await readRecord('venue', venue.id)).toMatchObject({ retired: true });
    expect(await readRecord('drink', drink.id)).toEqual(drink);
  });

  it('on a question tells its author no answer, and withdraws the question when upheld', async () => {
    const en = {
      text: 'Which grape makes Barolo?',
      options: ['Barbera', 'Nebbiolo'],
      explanation: 'By law.',
    };
    await publishQuizzes([
      {
        id: 'barolo-nebbiolo',
        topic: 'grapes',
        category: 'wine',
        kind: 'fact',
        level: 1,
        correctIndex: 1,
        wording: { en },
      },
    ]);
    const { ref, id: questionId } = (await questions.get()).docs[0]!;
    const id = randomUUID();
    await author.call('flagQuestion', { id, questionId, comment: 'Unclear' });
    await refused(author.call('readFlaggedQuestion', { questionId }), 'common.errors.notAllowed');
    expect(await moderator.call('readFlaggedQuestion', { questionId })).toMatchObject({
      correctIndex: 1,
      options: en.options,
    });

    await approve(id);
    expect((await ref.get()).get('withdrawn')).toBe(true);
    const { json } = await author.call('exportMyData', {});
    expect(json).toContain(en.text);
    expect(json + JSON.stringify(await filed(id))).not.toMatch(/nebbiolo|By law|correctIndex/i);

    await Promise.all([
      ref.update({ withdrawn: false }),
      suggestions.doc(id).update({ withdrawing: true }),
    ]);
    await finishWithdrawals();
    expect((await ref.get()).get('withdrawn')).toBe(true);
    expect(await filed(id)).not.toHaveProperty('withdrawing');
  });
});

describe('moderation', () => {
  it('suspends an account only when a report is upheld with a suspension', async () => {
    const spammer = await newCaller('Spammer');
    await moderator.call('decideReport', {
      id: await report(spammer),
      verdict: 'rejected',
      suspend: true,
    });
    await moderator.call('decideReport', { id: await report(spammer), verdict: 'approved' });
    expect((await readAccount(spammer.uid))?.suspended).toBe(false);
    await moderator.call('decideReport', {
      id: await report(spammer),
      verdict: 'approved',
      suspend: true,
    });
    await refused(flag('region', 'mosel', { name: 'Spam' }, spammer), 'common.errors.suspended');
  });

  it('shows a moderator, and nobody else, the name that a block keeps from the reporter', async () => {
    const blocker = await newCaller('Blocker');
    await blocker.call('blockUser', { userId: author.uid });
    await moderator.call('decideReport', { id: await report(blocker), verdict: 'approved' });
    const reportId = await report(blocker);
    await refused(author.call('readReportedPerson', { reportId }), 'common.errors.notAllowed');
    expect(await moderator.call('readReportedPerson', { reportId })).toEqual({
      name: 'Blocker',
      suspended: false,
      upheld: 1,
    });
  });

  it("is not for a moderator's own claim, or a report about them", async () => {
    const id = await claim(moderator, (await newEstate()).producerId);
    await refused(
      moderator.call('decideClaim', { id, verdict: 'approved' }),
      'curation.errors.ownCase',
    );
    await refused(
      moderator.call('decideReport', { id: await report(moderator), verdict: 'rejected' }),
      'curation.errors.ownCase',
    );
  });

  it('needs the role, by call and by rule, and no phone writes a case', async () => {
    const { producerId, drink } = await newEstate();
    const [own, other, moderators] = [
      clientOf(author.uid),
      clientOf(stranger.uid),
      clientOf(moderator.uid),
    ];
    for (const [path, name, id] of [
      ['suggestions', 'decideSuggestion', await flag('drink', drink.id, { abv: 9 })],
      ['claims', 'decideClaim', await claim(author, producerId)],
      ['reports', 'decideReport', await report(stranger)],
    ] as const) {
      await refused(author.call(name, { id, verdict: 'approved' }), 'common.errors.notAllowed');
      const pending = where('state', '==', 'pending');
      await assertSucceeds(getDocs(query(collection(moderators, path), pending)));
      await assertSucceeds(
        getDocs(query(collection(own, path), where('authorId', '==', author.uid))),
      );
      await assertFails(getDocs(query(collection(own, path), pending)));
      await assertFails(getDoc(doc(other, path, id)));
      await assertFails(setDoc(doc(own, path, 'new'), { authorId: author.uid, state: 'pending' }));
      for (const client of [own, moderators])
        await assertFails(updateDoc(doc(client, path, id), { state: 'approved' }));
    }
  });
});

it('exports what a person filed and erases it with their account, leaving their edits', async () => {
  const leaver = await newCaller('Leaver');
  const { producerId, drink } = await claimedEstate(leaver, moderator);
  await approve(await flag('drink', drink.id, { abv: 9 }, leaver), { abv: 8 });
  expect(JSON.parse((await leaver.call('exportMyData', {})).json)).toMatchObject({
    suggestions: [{ payload: { abv: 9 }, state: 'approved' }],
    claims: [EVIDENCE],
    producerSeats: [{ producerId }],
  });

  await leaver.call('deleteAccount', {});
  for (const left of [suggestionsBy(leaver.uid), claimsBy(leaver.uid), seatsAt(producerId)])
    expect((await left.get()).size).toBe(0);
  expect(await readRecord('drink', drink.id)).toMatchObject({ abv: 9 });
});
