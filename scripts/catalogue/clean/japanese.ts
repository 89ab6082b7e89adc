import { isKana, toHiragana, toRomaji } from 'wanakana';
import { unique } from '../collections';
import { tidy } from './text';

const COMPANY_MARK = /\([株有資名同合]\)|(株式|有限|合資|合名|合同)会社/g;
const COMPANY_MARK_READING = /(かぶしき|ゆうげん|ごうし|ごうめい|ごうどう)[がか]いしゃ|\(.\)/g;
const TRADE_WORD_READING =
  /(?<=.)(しゅぞう(じょう|てん|しょ)?|じょうぞう(しょ|じょう?)?|しょうてん|ほんてん|ほんけ|めいじょう|しゅるい)/g;

export const withoutCompanyMark = (name: string): string =>
  tidy(name.normalize('NFKC').replace(COMPANY_MARK, ' ')) ?? '';

const capitalise = (text: string) => text.replace(/(?<=^| )[a-z]/g, (c) => c.toUpperCase());

/** Romaji as labels and road signs write it, with long vowels unmarked: Kyoto, not Kyouto. */
export const plainRomaji = (kana: string): string =>
  capitalise(
    toRomaji(kana)
      .replace(/o[ou](?![aeiou])/g, 'o')
      .replace(/uu/g, 'u')
      .replace(/['-]/g, ''),
  );

/** A brewery's reading in hiragana and in both common romaji spellings. */
export function readingAliases(reading: string): string[] {
  const kana = toHiragana(reading.normalize('NFKC'), { passRomaji: true })
    .replace(/[\s・]/g, '')
    .replace(COMPANY_MARK_READING, '');
  if (!isKana(kana)) return [];
  const spaced = kana.replace(TRADE_WORD_READING, ' $1');
  return unique([plainRomaji(spaced), kana, capitalise(toRomaji(spaced).replaceAll("'", ''))]);
}
