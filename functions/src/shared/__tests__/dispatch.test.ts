import { calls } from '../../../../domain/calls';
import { HOUR } from '../../../../domain/time';
import { functionUrl, TEST_OFFSET } from '../../../../scripts/stack/ports';
import { newCaller, newSignIn } from '../../../test/callers';

describe('the wrapper', () => {
  test('refuses a sign-in with no account, and a suspended account', async () => {
    const [bare, suspended] = await Promise.all([
      newSignIn(),
      newCaller('Ana', { suspended: true }),
    ]);
    await expect(bare.call('setAiConsent', { given: true })).rejects.toThrow('noAccount');
    await expect(suspended.call('setAiConsent', { given: true })).rejects.toThrow('suspended');
  });

  test('refuses bad input and unknown calls', async () => {
    const { call } = await newCaller('Ana');
    await expect(call('setAiConsent', { given: 'yes' } as never)).rejects.toThrow('badInput');
    await expect(call('constructor' as never, {} as never)).rejects.toThrow('badInput');
  });

  test('limits each account by the hour', async () => {
    const [ana, ben] = await Promise.all([newCaller('Ana'), newCaller('Ben')]);
    const now = Date.now();
    await Promise.all(
      Array.from({ length: calls.exportMyData.perHour }, () => ana.call('exportMyData', {}, now)),
    );

    await expect(ana.call('exportMyData', {}, now)).rejects.toThrow('tooFast');
    await expect(ben.call('exportMyData', {}, now)).resolves.toHaveProperty('json');
    await expect(ana.call('exportMyData', {}, now + HOUR)).resolves.toHaveProperty('json');
  });
});

describe('over HTTP, without the app', () => {
  async function post(url: string, body: unknown, token?: string) {
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
  }
  const identity = (action: string, email: string) =>
    post(
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=demo`,
      { email, password: 'long enough', returnSecureToken: true },
    );
  const refusalOf = async (input: unknown, token?: string) =>
    (await post(functionUrl(TEST_OFFSET, 'api'), { data: { name: 'createAccount', input } }, token))
      .error?.details.reason;
  const minor = {
    displayName: 'Ana',
    country: 'DE',
    birthDate: `${new Date().getFullYear() - 17}-01-01`,
  };

  test('an under-age caller is refused and can no longer sign in', async () => {
    const email = `minor-${Date.now()}@example.com`;
    const { idToken } = await identity('signUp', email);

    expect(await refusalOf(minor, idToken)).toBe('account.errors.underAge');
    expect((await identity('signInWithPassword', email)).error.message).toBe('EMAIL_NOT_FOUND');
  });

  test('a signed-out caller and an oversized request are refused', async () => {
    expect(await refusalOf(minor)).toBe('common.errors.signedOut');
    expect(await refusalOf('x'.repeat(200_000))).toBe('common.errors.tooLarge');
  });
});
