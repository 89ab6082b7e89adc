const ALL_ASCII = /^[ -~]*$/;
const BEYOND_ASCII = /[^ -~](?:[^!-~]*[^ -~])?/g;
// Only the accents of Latin, Greek and Cyrillic: a Japanese voicing mark makes another word.
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const APOSTROPHES = /[‘’‛ʼʻ´′]/g;
const TRADE_MARKS = /[™℠]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

function foldUnicode(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(TRADE_MARKS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
}

const knownLetters: Record<string, string> = {};
const foldStretch = (stretch: string) =>
  stretch.length > 1 ? foldUnicode(stretch) : (knownLetters[stretch] ??= foldUnicode(stretch));

/** Text for comparing, never for showing: without case, accents, width or the choice of kana. */
export function foldText(text: string): string {
  // Normalising is slow, so one accent does not send a whole sentence through it.
  return (ALL_ASCII.test(text) ? text : text.replace(BEYOND_ASCII, foldStretch)).toLowerCase();
}
