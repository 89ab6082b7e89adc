import { answerLink } from '../links/answerLink';
import { linkSettingsSchema } from '../links/settings';

jest.mock('../../../../src/i18n/locales/de.json', () => ({ landing: { open: 'App <öffnen>' } }), {
  virtual: true,
});

const fingerprint = Array(32).fill('AB').join(':');
const settings = linkSettingsSchema.parse({
  APPLE_APP_ID: 'ABCDE12345.com.example.app',
  ANDROID_PACKAGE: 'com.example.app',
  ANDROID_CERT_FINGERPRINTS: `${fingerprint}, ${fingerprint.toLowerCase()}`,
  APP_STORE_URL: '',
  PLAY_STORE_URL: 'https://store.example/app',
});
const get = (path: string, languages = ['en']) =>
  answerLink({ method: 'GET', path, languages }, settings);

it('shows the code, a button into the app and the stores that are set', async () => {
  const { status, body } = await get('/friend/k7m2q9xd/');
  expect(status).toBe(200);
  expect(body).toContain('K7M2 Q9XD');
  expect(body.match(/href="[^"]*"/g)).toEqual([
    'href="winebeerguide://friend/K7M2Q9XD"',
    'href="https://store.example/app"',
  ]);
});

it('speaks the first language it knows, as text', async () => {
  expect((await get('/drink/mill-ale', ['xx', 'de-AT'])).body).toContain('App &#60;öffnen&#62;');
});

it.each(['/friend/"><script>x</script>', '/quiz/%3Cscript%3E', '/script'])(
  'repeats nothing of %s',
  async (path) => {
    const { status, body } = await get(path);
    expect(status).toBe(404);
    expect(body).not.toContain('script');
  },
);

it('serves both association files', async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  expect(apple.headers['Content-Type']).toBe('application/json');
  expect(JSON.parse(apple.body).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.app'],
      components: expect.arrayContaining([{ '/': '/friend/*' }]),
    },
  ]);
  expect(JSON.parse((await get('/.well-known/assetlinks.json')).body)).toMatchObject([
    {
      target: {
        package_name: 'com.example.app',
        sha256_cert_fingerprints: [fingerprint, fingerprint],
      },
    },
  ]);
});

it('answers only requests to read', async () => {
  expect(
    (await answerLink({ method: 'POST', path: '/friend/K7M2Q9XD', languages: [] }, settings))
      .status,
  ).toBe(405);
});
