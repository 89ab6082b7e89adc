import { phoneLink } from '../../../domain/catalogue/pages/contact';
import { fromDashedPhone, fromNumericPhone } from '../importers/internationalPhone';

test.each([
  ['49-(0)951-/-55501', 'Germany', 'tel:+4995155501'],
  ['44-(01632)-960001', 'United Kingdom', 'tel:+441632960001'],
  ['39-0173-555010', 'Italy', 'tel:+390173555010'],
  ['1-412-555-0100', 'United States', 'tel:+14125550100'],
  ['412-555-0100', 'United States', 'tel:4125550100'],
  ['800-555-0100', 'Netherlands', 'tel:8005550100'],
  ['0951-55501', 'Germany', 'tel:095155501'],
])('the dashed %s in %s dials %s', (phone, country, link) => {
  expect(phoneLink(fromDashedPhone(phone, country))).toBe(link);
});

test.each([
  ['1632960001', 'England', 'tel:+441632960001'],
  ['353209100001', 'Ireland', 'tel:+353209100001'],
  ['01632960001', 'England', 'tel:01632960001'],
  ['4125550100', 'United States', 'tel:4125550100'],
])('the numeral %s in %s dials %s', (phone, country, link) => {
  expect(phoneLink(fromNumericPhone(phone, country))).toBe(link);
});
