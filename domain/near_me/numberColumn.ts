/** Digits are the printable characters from `#`, less the backslash, so JSON escapes none. */
const FIRST = 35;
const BACKSLASH = 92;
const BASE = 91;

/** Whole numbers from 0 as text: their width, then each in that many digits. */
export function packColumn(numbers: number[]): string {
  let width = 1;
  while (numbers.some((number) => number >= BASE ** width)) width++;
  let text = String(width);
  for (const number of numbers) {
    for (let place = width - 1; place >= 0; place--) {
      const code = FIRST + (Math.floor(number / BASE ** place) % BASE);
      text += String.fromCharCode(code < BACKSLASH ? code : code + 1);
    }
  }
  return text;
}

export function unpackColumn(text: string): number[] {
  const width = Number(text[0]);
  const numbers: number[] = [];
  for (let at = 1; at < text.length;) {
    let number = 0;
    for (const end = at + width; at < end; at++) {
      const code = text.charCodeAt(at);
      number = number * BASE + (code < BACKSLASH ? code : code - 1) - FIRST;
    }
    numbers.push(number);
  }
  return numbers;
}
