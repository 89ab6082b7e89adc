import { formatCode, isCodeKind } from '../../../../domain/codes';
import { escapeHtml } from '../../../../domain/escapeHtml';
import type { Language } from '../../../../domain/languages';
import { appLinkFor, type LinkTarget } from '../../../../domain/links';
import english from '../../../../src/i18n/locales/en/landing.json';
import type { LinkSettings } from './settings';

type Strings = typeof english;

const APP_NAME = 'Wine Beer Guide';

const STYLE = `
body{margin:0;background:#1a1a1a;color:#ccc;font:16px/1.5 system-ui,sans-serif}
main{max-width:380px;margin:0 auto;padding:40px 20px;text-align:center;overflow-wrap:anywhere}
header{margin-bottom:24px;color:#fff;font-size:20px;font-weight:700}
section{padding:32px 24px;border-radius:20px;background:#8e44ad;color:#fff}
h1{margin:0 0 20px;font-size:24px;line-height:1.25}
code{display:block;margin-bottom:24px;font:700 34px ui-monospace,monospace;letter-spacing:2px;-webkit-user-select:all;user-select:all}
p{margin:24px 0}
a{display:block;margin-top:12px;padding:14px;border-radius:26px;background:#333;color:#fff;font-weight:700;text-decoration:none}
section a{background:#fff;color:#8e44ad}
footer{margin-top:32px;color:#aaa;font-size:14px}`;

/** As in the app, English stands in for whatever is not translated. */
async function stringsIn(language: Language): Promise<Strings> {
  if (language === 'en') return english;
  // The bundler includes every file that this pattern matches.
  const locale: { default: { landing?: Strings } } = await import(
    `../../../../src/i18n/locales/${language}.json`
  );
  return { ...english, ...locale.default.landing };
}

const element = (tag: string, text: string) => `<${tag}>${escapeHtml(text)}</${tag}>`;
const button = (label: string, href: string | undefined) =>
  href ? `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>` : '';

/** Built from the link alone, so it names nobody and does not tell whether a code is in use. */
export async function landingPage(
  target: LinkTarget | undefined,
  language: Language,
  settings: LinkSettings,
): Promise<string> {
  const strings = await stringsIn(language);
  const code = target && isCodeKind(target.kind) ? formatCode(target.id) : undefined;
  const title = target ? strings[isCodeKind(target.kind) ? target.kind : 'shared'] : strings.broken;
  const advice = target ? strings[code ? 'noAppCode' : 'noApp'] : strings.brokenHint;

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:site_name" content="${APP_NAME}">
${element('title', APP_NAME)}
<style>${STYLE}</style>
<main>
${element('header', APP_NAME)}
<section>
${element('h1', title)}
${code ? element('code', code) : ''}
${button(strings.open, target && appLinkFor(target))}
</section>
${element('p', advice)}
${button('App Store', settings.APP_STORE_URL)}
${button('Google Play', settings.PLAY_STORE_URL)}
${element('footer', strings.adults)}
</main>
</html>`;
}
