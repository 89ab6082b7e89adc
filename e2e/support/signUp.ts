import { newEmail, PASSWORD } from './people';
import type { Phone } from './Phone';

export async function enterBirthDate(phone: Phone, date: string) {
  const [year = '', month = '', day = ''] = date.split('-');
  await phone.fill('Day', day);
  await phone.fill('Month', month);
  await phone.fill('Year', year);
  await phone.tap('Continue');
}

export async function passAgeGate(phone: Phone) {
  await phone.tap('Get started');
  await enterBirthDate(phone, '1990-5-17');
}

export async function createSignIn(phone: Phone, email = newEmail()) {
  await phone.fill('E-mail', email);
  await phone.fill('Password', PASSWORD);
  await phone.tap('Create account');
}

export async function chooseName(phone: Phone, name: string) {
  await phone.fill('Name', name);
  await phone.tap('Start exploring');
}
