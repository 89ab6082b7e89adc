// Imported before all else. `expo` replaces URL and fetch, which must not change mid-run.
import 'expo';
// Hermes has no Intl.PluralRules, and without it i18next uses English plurals everywhere.
import 'intl-pluralrules';
import { install } from 'react-native-quick-crypto';

// Hermes has no `crypto` either, and ids need it.
install();
