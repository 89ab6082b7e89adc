import { FirebaseError } from 'firebase/app';
import { authStore } from '../../storage/stores';
import { call } from '../call';
import { auth } from '../firebase';
import { endSignIn, wasDeleted } from '../signIn';
import { remoteNotes } from '../tasting';

// What the emulators cannot do: the real token service's answers, an expired token, a server fault.
jest.mock('../../platform/config', () => ({
  config: { firebase: { apiKey: 'key', projectId: 'demo-app' } },
}));
jest.mock('../../platform/crashReports');

const network = jest.spyOn(globalThis, 'fetch');
const answerWith = (status: number, error: object) =>
  network.mockImplementation(async () => new Response(JSON.stringify({ error }), { status }));

beforeEach(() => network.mockReset().mockRejectedValue(new TypeError('Network request failed')));

it.each([
  ['USER_NOT_FOUND', true],
  ['TOKEN_EXPIRED', false],
  ['USER_DISABLED', false],
  ['INVALID_REFRESH_TOKEN', false],
])('takes %s for a deletion: %s', async (message, deleted) => {
  answerWith(400, { message });
  expect(await wasDeleted('token')).toBe(deleted);
  expect(network.mock.lastCall?.[0]).toBe('https://securetoken.googleapis.com/v1/token?key=key');
});

it('forgets a sign-in without waiting for Firebase', async () => {
  await authStore.setItem('user', 'token');
  jest.spyOn(auth, 'signOut').mockReturnValueOnce(new Promise(() => undefined));
  void endSignIn();
  expect(await authStore.getItem('user')).toBeNull();
});

it('needs a connection, not a new sign-in, when the token cannot be renewed', async () => {
  await auth.authStateReady();
  answerWith(401, { status: 'UNAUTHENTICATED' });
  const getIdToken = () => Promise.reject(new FirebaseError('auth/network-request-failed', ''));
  const user = jest.replaceProperty(auth, 'currentUser', { getIdToken } as never);
  await expect(call('serverTime', {})).rejects.toThrow('common.errors.offline');
  user.restore();
});

it('lets the outbox go on past a note that the server fails on, but not past an outage', async () => {
  const push = () => remoteNotes('ana').push({ id: 'flight-1_A', updatedAt: 1, body: null });
  await expect(push()).rejects.toThrow('common.errors.offline');
  answerWith(500, { status: 'INTERNAL', message: 'INTERNAL' });
  expect(await push()).toEqual([]);
});
