import { bestLanguage } from '../../../../domain/languages';
import { LINK_KINDS, parseLinkPath } from '../../../../domain/links';
import { landingPage } from './landingPage';
import type { LinkSettings } from './settings';

interface LinkRequest {
  method: string;
  path: string;
  /** From Accept-Language, the most wanted first. */
  languages: string[];
}

interface Answer {
  status: number;
  headers: Record<string, string>;
  body: string;
}

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'",
  'Cache-Control': 'private, max-age=3600',
  // The address holds a code, which must reach neither an app store nor a search engine.
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
  'X-Content-Type-Options': 'nosniff',
  Vary: 'Accept-Language',
};

const json = (value: unknown): Answer => ({
  status: 200,
  headers: { 'Content-Type': 'application/json', 'Cache-Control': 'public, max-age=3600' },
  body: JSON.stringify(value),
});

function appleAssociation({ APPLE_APP_ID }: LinkSettings) {
  const components = LINK_KINDS.map((kind) => ({ '/': `/${kind}/*` }));
  return { applinks: { details: APPLE_APP_ID ? [{ appIDs: [APPLE_APP_ID], components }] : [] } };
}

function androidAssociation({ ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS }: LinkSettings) {
  if (!ANDROID_PACKAGE || !ANDROID_CERT_FINGERPRINTS) return [];
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_PACKAGE,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

export async function answerLink(
  { method, path, languages }: LinkRequest,
  settings: LinkSettings,
): Promise<Answer> {
  if (method !== 'GET' && method !== 'HEAD')
    return { status: 405, headers: { Allow: 'GET, HEAD' }, body: '' };
  if (path === '/.well-known/apple-app-site-association') return json(appleAssociation(settings));
  if (path === '/.well-known/assetlinks.json') return json(androidAssociation(settings));

  const target = parseLinkPath(path);
  const body = await landingPage(target, bestLanguage(languages), settings);
  return { status: target ? 200 : 404, headers: PAGE_HEADERS, body };
}
