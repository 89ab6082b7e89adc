import { matchWords, wordSet } from '../clean/text';
import { memoize } from '../collections';

const TRADE_WORDS = wordSet(`
  winery wineries wine wines vineyard vineyards cellar cellars estate estates vintners tasting room
  weingut weinbau weinhof weinhaus winzerhof weinkellerei weinkeller kellerei bioweingut sektgut wein
  weine winzer winzergenossenschaft domaine domaines chateau cave caves caveau cooperative maison
  champagne vignoble vignobles vin vins vinicole viticole bodega bodegas vina vinas vinedos vinos
  celler cooperativa vinicola adega vinhos cantina cantine azienda agricola vitivinicola tenuta
  tenute fattoria vini societa sociale vinarstvi vinarstvo vinarija pince pinceszet boraszat crama
  brewery breweries brewing brewers brew brewpub brewhouse brewworks beer beers beerworks ales
  microbrewery taproom brauerei privatbrauerei bierbrauerei brauhaus brasserie microbrasserie
  brouwerij bierbrouwerij birrificio cerveceria cervejaria pivovar browar bryggeri panimo
  distillery distilleries distilling distillers spirits whisky whiskey distillerie destillerie
  distilleria destileria destilaria brennerei palenica rum cognac calvados birra
  cooperatiu vino vinuri fabrica meadery mead cidery cider cidrerie sidreria sake shuzo
  production facility`);

const SMALL_WORDS = wordSet(`
  the and et und y e de du des del della di da do d l la le les el il
  co company inc llc ltd limited corp plc pbc pty gmbh ag kg eg gbr sa sl srl spa sarl scea earl nv bv
  zrt kft international`);

/** Château Latour and Domaine Latour are different houses. */
const TITLES = wordSet(
  'chateau domaine champagne cave cooperative cooperativa sociale winzergenossenschaft',
);

const JAPANESE_TRADE =
  /(株式|有限|合資|合名|合同)会社|(酒造[場店所部]?|醸造[場所元]?|蒸[留溜]所|ワイナリー)?(本店|商店)?$/g;

export interface NameParts {
  /** The words that tell this producer from others of its trade. */
  words: string[];
  /** Those words as one, or the whole name if it has none. */
  core: string;
  /** With its trade words. */
  full: string;
  title?: string;
}

// Mühle is also written Muehle.
const withoutUmlautE = (word: string) => word.replace(/([aou])e/g, '$1');

const withoutDottedInitials = (name: string) =>
  name.replace(/(?<=\b[A-Za-z])\.(?=[A-Za-z]\b)/g, '');

export const partsOf = memoize((name: string): NameParts => {
  const all = matchWords(withoutDottedInitials(name));
  // A letter at the end is no small word: "Winery D".
  const large = all.filter(
    (word, at) => !SMALL_WORDS.has(word) || (word.length === 1 && at === all.length - 1),
  );
  const words = large
    .filter((word) => !TRADE_WORDS.has(word))
    .map((word) => withoutUmlautE(word).replace(JAPANESE_TRADE, ''))
    .filter(Boolean);
  const core = words.join('') || all.join('');
  return { words, core, full: large.join(''), title: all.find((word) => TITLES.has(word)) };
});

export const namesATrade = (name: string): boolean =>
  matchWords(name).some((word) => TRADE_WORDS.has(word));

/** "Cave coopérative" says what a place is, not which. */
export const namesOnlyATrade = (name: string): boolean =>
  partsOf(name).words.length === 0 && namesATrade(name) && matchWords(name).length <= 2;
