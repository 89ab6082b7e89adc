import type { Phone } from '../support/phones';

export async function startNote(phone: Phone, drink: string) {
  await phone.tab('Taste');
  await phone.tap('Start single note');
  await phone.fill('Drink', drink);
}

export async function pickFromCatalogue(phone: Phone, name: string) {
  await phone.tap('Find in the catalogue');
  const sheet = phone.page.getByTestId('sheet');
  await sheet.getByRole('textbox').fill(name);
  await sheet.getByRole('button', { name }).first().click();
}
