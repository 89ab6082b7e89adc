import { expect, test, type Phone } from '../support/phones';

const rows = ({ page }: Phone, type: string) =>
  page.getByTestId(`${type}-row`).filter({ visible: true });
const tab = ({ page }: Phone, name: string) => page.getByRole('tab', { name });

async function countOn(phone: Phone, name: string): Promise<number> {
  return Number((await tab(phone, name).getAttribute('aria-label'))!.replace(/\D/g, ''));
}

test('"riesling" lists drinks and producers on separate tabs @check2 @catalogue', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.see('Browse by country');
  await phone.shot('search-discover');
  await phone.tap('Search');
  await expect(phone.field('Search')).toBeFocused();
  await phone.page.keyboard.type('riesling');

  await phone.tap(/^Drinks/);
  await expect(rows(phone, 'drink').first()).toContainText('Riesling');
  await expect(rows(phone, 'producer')).toHaveCount(0);
  await expect(phone.control('Mosel, Region, Germany')).toBeVisible();
  await phone.shot('search-drinks');
  const rieslings = await countOn(phone, 'Drinks');

  await phone.fill('Search', 'reisling');
  await phone.see('No exact matches. These are the closest.');
  expect(await countOn(phone, 'Drinks')).toBe(rieslings);
  await phone.shot('search-close-matches');

  await phone.fill('Search', 'mosel riesling');
  await phone.tap(/^Producers/);
  await expect(rows(phone, 'drink')).toHaveCount(0);
  await phone.tap(/^Dr. Loosen, Winery/);
  await expect(phone.page.getByRole('heading', { name: 'Dr. Loosen' }).first()).toBeVisible();

  await test.step('history and search survive a restart with no connection', async () => {
    await phone.tap('Back');
    await phone.goOffline();
    await phone.restart();
    await phone.control('Dr. Loosen, Producer').scrollIntoViewIfNeeded();
    await phone.shot('search-discover-lower');
    await phone.tap('Search');
    await phone.see('Recent searches');
    await phone.shot('search-start');
    await phone.tap('mosel riesling');
    await expect(phone.control(/^Dr. Loosen, Winery/)).toBeVisible();
    await phone.tap('Clear');
    await phone.tap('Remove mosel riesling');
    await phone.notSee('Recent searches');
  });
});

test('plain language, filters, the end of a list and no matches @catalogue', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.tap('Mead');
  await expect(phone.control('Mead')).toBeChecked();
  const meads = await countOn(phone, 'Drinks');
  expect(meads).toBeGreaterThan(20);
  await phone.tap(/^Drinks/);
  await phone.shot('search-category');

  const seen = new Set<string>();
  await expect
    .poll(
      async () => {
        for (const row of await rows(phone, 'drink').allInnerTexts()) seen.add(row);
        await phone.page.getByTestId('hits').evaluate((list) => (list.scrollTop += 500));
        return seen.size;
      },
      { intervals: [150] },
    )
    .toBe(meads);

  await phone.fill('Search', 'breweries in belgium');
  await phone.see('No matches — suggest it');
  await phone.tap('Clear filters');
  await expect(rows(phone, 'drink').first()).toContainText('Belgium');
  await phone.tap(/^Venues/);
  await phone.shot('search-venues');
  const belgian = await countOn(phone, 'Producers');

  await phone.fill('Search', 'breweries');
  await phone.tap('Region: Anywhere');
  await expect(rows(phone, 'region').first()).toBeVisible();
  await phone.shot('search-region-picker');
  await phone.fill('Search', 'belgien');
  await rows(phone, 'region').and(phone.control('Belgium')).click();
  await expect(tab(phone, `Producers ${belgian}`)).toBeVisible();
  await phone.tap('Remove Belgium');

  await phone.fill('Search', 'kubota');
  await phone.tap(/^Producers/);
  await expect(phone.control(/^Asahi Shuzo, Sake brewery/)).toBeVisible();
  await phone.shot('search-brand');

  await phone.fill('Search', 'Quuxwold Hollow');
  await phone.see('No matches — suggest it');
  await phone.shot('search-empty');
  await phone.tap('Suggest it');
  await expect(phone.field('Name')).toHaveValue('Quuxwold Hollow');
});

test('browsing leads from a country down to a producer @catalogue', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.tap('Browse by country');
  await expect(phone.control(/^France, \d+ producers/)).toBeVisible();
  await phone.shot('search-browse-countries');

  let above = Infinity;
  for (const region of ['France', 'Bordeaux', 'Médoc', 'Pauillac']) {
    const row = phone.control(new RegExp(`^${region}, \\d+ producers`));
    const count = Number((await row.innerText()).match(/\d+/)![0]);
    expect(count).toBeLessThan(above);
    above = count;
    await row.click();
    await expect(tab(phone, `Producers ${count}`)).toBeVisible();
    if (region === 'France') await phone.shot('search-browse-regions');
  }
  await expect(rows(phone, 'producer')).toHaveCount(above);
  await phone.shot('search-browse-producers');
  await phone.tap(/^Château Latour, Winery/);
  await expect(phone.page.getByRole('heading', { name: 'Château Latour' }).first()).toBeVisible();

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('About Médoc');
  await phone.control(/^Pauillac, \d+ producers/).scrollIntoViewIfNeeded();
  await phone.shot('search-region-contents');
});
