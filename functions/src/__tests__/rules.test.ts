import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { newAccount } from '../../../domain/account/account';
import { DEFAULT_SETTINGS } from '../../../domain/account/settings';
import { LANGUAGES } from '../../../domain/languages';
import { clientOf } from '../../test/rules';
import { db } from '../shared/firebase';

const CALLERS = ['owner', 'stranger', 'moderator', 'suspended', 'noAccount', 'signedOut'] as const;
type CallerName = (typeof CALLERS)[number];

interface Row extends Partial<Record<CallerName, string>> {
  path: string;
  /** Valid for its path, so that a refusal is about who is writing. */
  data?: object;
  /** The narrowest list that its owner would ask for. */
  filter?: QueryConstraint;
}

const ACCOUNT = newAccount({ birthDate: '1990-05-17', country: 'FR' }, 'K7M2Q9XD', 0);
const PROFILE = { version: 1, displayName: 'Owner' };
const TOMBSTONE = { version: 1, deleted: true, updatedAt: 2, syncedAt: serverTimestamp() };
const anyAccount = (allowed: string) => ({ owner: allowed, stranger: allowed, moderator: allowed });

/** What each caller may do. Whatever a row leaves out must be denied. */
const TABLE: Row[] = [
  { path: 'users/owner', data: ACCOUNT, owner: 'get' },
  { path: 'users/owner/settings/app', data: DEFAULT_SETTINGS, owner: 'get create update' },
  { path: 'users/owner/settings/other', data: DEFAULT_SETTINGS },
  { path: 'profiles/owner', data: PROFILE, ...anyAccount('get'), owner: 'get update' },
  ...['notes/one', 'saves/liked_drink_one'].map((path) => ({
    path: `users/owner/${path}`,
    data: TOMBSTONE,
    owner: 'get list create update',
  })),
  ...['noAccount', 'suspended'].flatMap((uid) => [
    { path: `users/${uid}/notes/one`, data: TOMBSTONE },
    { path: `users/${uid}/settings/app`, data: DEFAULT_SETTINGS },
  ]),
  ...[
    'grids',
    'attempts',
    'reviewItems',
    'learning',
    'friendList',
    'blocks',
    'inbox',
    'producerSeats',
  ].map((name) => ({ path: `users/owner/${name}/one`, owner: 'get list' })),
  ...['friendships', 'groups', 'flights', 'rooms', 'challenges'].map((name) => ({
    path: `${name}/one`,
    data: { memberIds: ['owner', 'suspended', 'noAccount'] },
    filter: where('memberIds', 'array-contains', 'owner'),
    owner: 'get list',
  })),
  // The room is not live. Answering an open question is tested with the rooms.
  ...['rounds/0', 'answers/0_owner'].map((path) => ({
    path: `rooms/waiting/${path}`,
    owner: 'get',
  })),
  ...['producers', 'drinks', 'venues', 'regions', 'cataloguePacks', 'quizzes'].map((name) => ({
    path: `${name}/one`,
    ...anyAccount('get list'),
  })),
  ...['suggestions', 'claims', 'reports'].map((name) => ({
    path: `${name}/one`,
    data: { authorId: 'owner' },
    filter: where('authorId', '==', 'owner'),
    owner: 'get list',
    moderator: 'get list',
  })),
  ...[
    'questions',
    'dailyQuizzes',
    'codes',
    'flightSecrets',
    'flightGates',
    'rateLimits',
    'deletions',
    'sweeps',
    'unlisted',
  ].map((name) => ({ path: `${name}/owner` })),
];

const isAllowed = (request: Promise<unknown>) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

let clients: Record<CallerName, ReturnType<typeof clientOf>>;

beforeAll(async () => {
  clients = Object.fromEntries(
    CALLERS.map((name) => [name, clientOf(name === 'signedOut' ? undefined : name)]),
  ) as typeof clients;
  await Promise.all([
    db.doc('users/owner').set(ACCOUNT),
    db.doc('users/stranger').set(ACCOUNT),
    db.doc('users/moderator').set({ ...ACCOUNT, roles: ['moderator'] }),
    db.doc('users/suspended').set({ ...ACCOUNT, roles: ['moderator'], suspended: true }),
    db.doc('profiles/owner').set(PROFILE),
    db.doc('rooms/waiting').set({ memberIds: ['owner'], state: 'lobby' }),
  ]);
});

test.each(TABLE)('$path', async ({ path, data = { version: 1 }, filter, ...expected }) => {
  const stored = db.doc(path);
  const allowed: Partial<Record<CallerName, string[]>> = {};
  const attempt = (
    operation: string,
    request: (client: typeof clients.owner) => Promise<unknown>,
    callers: readonly CallerName[] = CALLERS,
  ) =>
    Promise.all(
      callers.map(async (name) => {
        if (await isAllowed(request(clients[name]))) (allowed[name] ??= []).push(operation);
      }),
    );
  // The owner goes last, as a write that succeeds changes what the others would meet.
  async function attemptWrite(operation: string, request: Parameters<typeof attempt>[1]) {
    await attempt(operation, request, CALLERS.slice(1));
    await attempt(operation, request, ['owner']);
  }

  await stored.delete();
  await attemptWrite('create', (client) => setDoc(doc(client, path), data));
  await stored.set(data === TOMBSTONE ? { updatedAt: 1 } : data);
  await attempt('get', (client) => getDoc(doc(client, path)));
  await attempt('list', (client) =>
    getDocs(query(collection(client, stored.parent.path), ...(filter ? [filter] : []))),
  );
  await attemptWrite('update', (client) => setDoc(doc(client, path), data));
  await attemptWrite('delete', (client) => deleteDoc(doc(client, path)));

  const sorted = Object.entries(allowed).map(([name, operations]) => [name, operations.sort()]);
  const wanted = Object.entries(expected).map(([name, operations]) => [
    name,
    operations.split(' ').sort(),
  ]);
  expect(Object.fromEntries(sorted)).toEqual(Object.fromEntries(wanted));
});

test.each([
  { roles: ['moderator'] },
  { isSubscriber: true },
  { premiumUntil: 4e12 },
  { trialUsed: false },
  { birthDate: '1950-01-01' },
  { aiConsentAt: 1 },
])('nobody sets their own %j', async (change) => {
  const { owner, noAccount } = clients;
  const attempts = [
    updateDoc(doc(owner, 'users/owner'), change),
    updateDoc(doc(owner, 'profiles/owner'), change),
    setDoc(doc(owner, 'users/owner/settings/app'), { ...DEFAULT_SETTINGS, ...change }),
    setDoc(doc(noAccount, 'users/noAccount'), { ...ACCOUNT, ...change }),
  ];
  expect(await Promise.all(attempts.map(isAllowed))).toEqual([false, false, false, false]);
});

test.each([
  ['山田 Zoë 🍷', true],
  ['', false],
  ['   ', false],
  ['x'.repeat(41), false],
  ['two\nlines', false],
  ['a\u202eb', false],
  [7, false],
])('the display name %j is allowed: %s', async (displayName, allowed) => {
  expect(await isAllowed(updateDoc(doc(clients.owner, 'profiles/owner'), { displayName }))).toBe(
    allowed,
  );
});

test('settings take every language of the app, and no other value', async () => {
  const save = (change: object) =>
    isAllowed(
      setDoc(doc(clients.owner, 'users/owner/settings/app'), { ...DEFAULT_SETTINGS, ...change }),
    );
  for (const language of LANGUAGES) expect(await save({ language })).toBe(true);
  for (const change of [
    { language: 'xx' },
    { units: 'leagues' },
    { aiVoiceOn: 'yes' },
    { version: 2 },
  ])
    expect(await save(change)).toBe(false);
});

test.each(['notes', 'saves', 'inbox', 'blocks', 'answers', 'producerSeats'])(
  "nobody lists everyone's %s",
  async (name) => {
    expect(await isAllowed(getDocs(collectionGroup(clients.moderator, name)))).toBe(false);
  },
);
