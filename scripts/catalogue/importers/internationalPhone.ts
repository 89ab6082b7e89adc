// Two sources drop the plus or the leading zero, without which a number rings someone else.

const NORTH_AMERICA = ['United States', 'Canada'];

/** "49-(0)951-555" opens with its country's code; "412-555-0100" and "800-555" do not. */
export function fromDashedPhone(phone: string, country: string): string {
  const countryCode = NORTH_AMERICA.includes(country) ? /^1-/ : /^(?!800)[1-9]\d{0,2}-/;
  if (!countryCode.test(phone)) return phone;
  const spaced = `+${phone.replace(/[-/() ]+/g, ' ')}`;
  // Only Italy's leading zero is dialled from abroad.
  return country === 'Italy' ? spaced : spaced.replace(/^(\+\d+ )0 ?/, '$1');
}

const CODES: Record<string, string> = {
  England: '44',
  Scotland: '44',
  France: '33',
  Ireland: '353',
  Japan: '81',
};
const LONGEST_WITHOUT_CODE = 10;

/** A number that was stored as a numeral, with or without its country's code. */
export function fromNumericPhone(phone: string, country: string): string {
  const code = CODES[country];
  if (!code || !/^[1-9]\d+$/.test(phone)) return phone;
  if (phone.length <= LONGEST_WITHOUT_CODE) return `+${code} ${phone}`;
  return phone.startsWith(code) ? `+${code} ${phone.slice(code.length)}` : phone;
}
