const WEB = { GOOGLE_WEB_CLIENT_ID: 'web' };
const BOTH = { ...WEB, GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com' };

function launch(os: string, env: object) {
  jest.resetModules();
  require('react-native').Platform.OS = os;
  Object.assign(require('react-native-config').Config, env);
  const { GoogleSignin } = require('@react-native-google-signin/google-signin');
  return { ...(require('../googleSignIn') as typeof import('../googleSignIn')), GoogleSignin };
}

test.each([
  ['android', {}, false],
  ['android', WEB, true],
  ['ios', WEB, false],
  ['ios', BOTH, true],
  ['ios', { ...BOTH, HIDE_GOOGLE_ON_IOS: 'true' }, false],
])('on %s with %j, it is offered: %s', (os, env, offered) => {
  const { googleSignInAvailable, GoogleSignin } = launch(os, env);
  expect(googleSignInAvailable).toBe(offered);
  expect(GoogleSignin.configure).toHaveBeenCalledTimes(Number(offered));
});

test('gives the token, or nothing when the user cancels', async () => {
  const { requestGoogleIdToken, GoogleSignin } = launch('android', WEB);
  expect(await requestGoogleIdToken()).toBeUndefined();
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  expect(await requestGoogleIdToken()).toBe('token');
});
