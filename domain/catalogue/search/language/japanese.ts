import { toRomaji } from 'wanakana';

const COMPANY_MARKS =
  /\([株有資名同合]\)|(株式|有限|合資|合名|合同)会社|(かぶしき|ゆうげん|ごうし|ごうめい|ごうどう)[がか]いしゃ/g;
const TRADE_ENDINGS = /(酒造|醸造|銘醸|酒類|しゅぞう|じょうぞう)[場所店]?|[本商]店|蒸[留溜]所/g;
const KANA = /[ぁ-ゖ][ぁ-ゖー]*/g;

// Labels keep old forms of kanji that keyboards no longer offer first.
const OLD_FORMS = '國澤龍櫻藏萬壽寶榮廣濱邊邉齋齊髙﨑嶋惠眞黑鐵靜釀圓與禮豐';
const NEW_FORMS = '国沢竜桜蔵万寿宝栄広浜辺辺斎斉高崎島恵真黒鉄静醸円与礼豊';
const OLD_FORM = new RegExp(`[${OLD_FORMS}]`, 'g');

export const plainJapanese = (folded: string) =>
  folded
    .replace(COMPANY_MARKS, ' ')
    .replace(OLD_FORM, (kanji) => NEW_FORMS[OLD_FORMS.indexOf(kanji)]!);

export const withoutTradeEnding = (word: string) => word.replace(TRADE_ENDINGS, '');

/** The kana of a folded text in romaji, with long vowels spelt out and without: shuzou, shuzo. */
export function romajiOf(folded: string): string[] {
  const runs = folded.match(KANA)?.filter((run) => run.length > 1);
  if (!runs?.length) return [];
  const spelt = toRomaji(runs.join(' ').replace(TRADE_ENDINGS, ' $&')).replace(/['-]/g, '').trim();
  return [spelt, spelt.replace(/o[ou]/g, 'o').replace(/uu/g, 'u')];
}
