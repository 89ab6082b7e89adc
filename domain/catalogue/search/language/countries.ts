import cs from 'i18n-iso-countries/langs/cs.json';
import da from 'i18n-iso-countries/langs/da.json';
import de from 'i18n-iso-countries/langs/de.json';
import el from 'i18n-iso-countries/langs/el.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fi from 'i18n-iso-countries/langs/fi.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import hu from 'i18n-iso-countries/langs/hu.json';
import it from 'i18n-iso-countries/langs/it.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import ko from 'i18n-iso-countries/langs/ko.json';
import nb from 'i18n-iso-countries/langs/nb.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import ro from 'i18n-iso-countries/langs/ro.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import sv from 'i18n-iso-countries/langs/sv.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import countryWords from '../../../../content/search/countries.json';

interface CountryWords {
  /** What `~` stands for in each form of a word. */
  endings?: string[];
  words: Record<string, string>;
}

const NAMES: { countries: Record<string, string | string[]> }[] = [
  cs,
  da,
  de,
  el,
  en,
  es,
  fi,
  fr,
  hu,
  it,
  ja,
  ko,
  nb,
  nl,
  pl,
  pt,
  ro,
  ru,
  sv,
  tr,
  zh,
];
const WORDS: CountryWords[] = Object.values(countryWords);

/** A country's names, adjectives and inflected forms in the app's languages. */
export const namesOfCountry = (code: string): string[] => [
  ...NAMES.flatMap(({ countries }) => countries[code] ?? []),
  ...WORDS.flatMap(({ endings = [''], words }) =>
    (words[code]?.split(', ') ?? []).flatMap((word) =>
      endings.map((ending) => word.replace('~', ending)),
    ),
  ),
];
