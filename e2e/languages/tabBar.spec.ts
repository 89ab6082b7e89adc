import { LANGUAGES } from '../../domain/languages';
import { impose, SIZES } from '../support/audit/conditions';
import { textFaults } from '../support/audit/text';
import { expect, test } from '../support/phones';

test('the tab bar fits a small phone with large text in every language @languages', async ({
  newPhone,
}) => {
  const { page } = await newPhone();
  for (const language of LANGUAGES) {
    await impose(page, { language, ...SIZES['320-large'] });
    expect.soft(await page.getByTestId('tab-bar').evaluate(textFaults), language).toEqual([]);
  }
});
