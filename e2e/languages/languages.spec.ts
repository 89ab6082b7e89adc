import { readFileSync } from 'node:fs';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../domain/languages';
import { english } from '../../src/i18n/locales/en';
import { located, NAPA } from '../near_me/nearMe';
import { expect, test, type Phone } from '../support/phones';

const RAW_KEY = new RegExp(
  `\\b(${Object.keys(english).join('|')})\\.[a-z]\\w+|{{|}}|\\$t\\(|\\bundefined\\b|\\bNaN\\b`,
);

const stringsOf = (language: Language): typeof english =>
  language === 'en'
    ? english
    : JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));

/** Quicker than by role, which matters over 21 languages. */
const tapStarting = (phone: Phone, name: string) =>
  phone.page
    .locator(`[tabindex="0"][aria-label^=${JSON.stringify(name)}]:visible`)
    .last()
    .click();

/** Starts and ends in Settings. */
async function openMainScreens(phone: Phone, words: typeof english) {
  const tap = (name: string) => tapStarting(phone, name);
  const back = () => tap(words.common.back);
  async function shows(text: string) {
    await phone.see(text);
    const shownAndSpoken = await phone.page.evaluate(() =>
      [
        document.body.innerText,
        ...[...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel),
      ].join('\n'),
    );
    expect(shownAndSpoken).not.toMatch(RAW_KEY);
  }

  await shows(words.profile.settings.export);
  await back();
  await shows(words.profile.ai.title);
  await phone.tab('Friends');
  await shows(words.friends.code.mine);
  await phone.tab('Learn');
  await shows(words.learn.types.mock);
  await phone.tab('Taste');
  await shows(words.tasting.home.noNotes);
  await tap(words.tasting.home.startNote);
  await shows(words.aromas.blackcurrant);
  await tap(words.common.close);
  await phone.tab('Discover');
  await shows(words.search.explore);
  await tap(words.search.hero.action);
  await shows("Miller's Gate");
  await tap("Miller's Gate");
  await shows(words.nearMe.hours.title);
  await back();
  await back();
  await tap(words.common.search);
  await tap(words.search.examples.kind);
  await shows(words.common.kind.brewery);
  await back();
  await phone.tab('Profile');
  await tap(words.profile.settings.title);
}

test('the main screens open in all 21 languages with no raw key @languages', async ({
  newPhone,
}) => {
  test.slow();
  const phone = await newPhone(located(NAPA));
  await phone.tab('Profile');
  await phone.tap('Settings');
  let words = english;
  for (const language of LANGUAGES) {
    await test.step(language, async () => {
      await tapStarting(phone, words.profile.settings.language);
      await tapStarting(phone, LANGUAGE_NAMES[language]);
      words = stringsOf(language);
      await openMainScreens(phone, words);
    });
  }
});

test("the phone's language is the default, and no other is loaded @languages", async ({
  newPhone,
}) => {
  const phone = await newPhone({ locale: 'ja-JP' });
  const loaded = new Set<string>();
  phone.page.on('request', (request) => {
    const language = LANGUAGES.find((code) => request.url().includes(`/assets/${code}-`));
    if (language) loaded.add(language);
  });
  await phone.restart();
  await phone.see(stringsOf('ja').search.hero.title);
  expect([...loaded]).toEqual(['ja']);
});
