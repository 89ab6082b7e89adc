import { fullAddress, phoneLink, websiteLink } from '../contact';
import { provenanceOf } from '../provenance';

test.each([
  ['https://www.Adler.example/de?x=1', 'adler.example'],
  ['HTTP://adler.example', 'adler.example'],
  ['https://adler.example@other.example/', 'other.example'],
  ['javascript:void(0)', undefined],
  ['winebeerguide://friend/K7M2Q9XD', undefined],
  ['tel:123 https://adler.example', undefined],
  ['https://', undefined],
  [undefined, undefined],
])('the website %s leads to %s', (address, host) => {
  expect(websiteLink(address)?.host).toBe(host);
});

test.each([
  ['+1 (707) 555-0101', 'tel:+17075550101'],
  ['+49 (0) 6531 / 555010', 'tel:+496531555010'],
  ['(0)6531 555010', 'tel:06531555010'],
  ['０２５－５５５－０１００', 'tel:0255550100'],
  ['+33 5 55 01 00 00; +33 6 55 01 00 01', 'tel:+33555010000'],
  ['707 555 0101 ext. 12', 'tel:7075550101'],
  ['*#06#', undefined],
  ['ask at the gate', undefined],
])('the number %s dials %s', (phone, link) => {
  expect(phoneLink(phone)).toBe(link);
});

test.each([
  ['12 Quarry Lane', '12 Quarry Lane, Napa'],
  ['12 Quarry Lane NAPA', '12 Quarry Lane NAPA'],
  ['12 Quarry Lane, Oak Knoll', '12 Quarry Lane, Oak Knoll'],
  [undefined, undefined],
])('the address %s in Napa is given as %s', (address, full) => {
  expect(fullAddress({ address, town: 'Napa' })).toBe(full);
});

test('a Japanese address does not get its town again in Latin letters', () => {
  expect(fullAddress({ address: '新潟県上越市1-2', town: 'Jōetsu' })).toBe('新潟県上越市1-2');
});

test('a record shows a day only where it has one of its own', () => {
  const dateOf = (...source: string[]) => provenanceOf({ source, updatedAt: 5 }).updatedAt;
  expect(dateOf('x-wines')).toBeUndefined();
  expect(dateOf('x-wines', 'producer')).toBe(5);
  expect(dateOf('csv')).toBe(5);
});

test('a source that only a newer app knows is passed over', () => {
  const { sources } = provenanceOf({ source: ['new-set', 'starter'], updatedAt: 5 });
  expect(sources.map(({ id }) => id)).toEqual(['starter']);
});
