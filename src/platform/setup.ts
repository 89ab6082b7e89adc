// Imported before all else. `expo` replaces URL and fetch, which must not change mid-run.
import 'expo';
// Hermes has no Intl.PluralRules, and without it i18next uses English plurals everywhere.
import 'intl-pluralrules';
import { install } from 'react-native-quick-crypto';
import { z } from 'zod';

// Hermes has no `crypto` either, and ids need it.
install();

// Left alone, zod writes each parser as source text, for the phone to compile while the app starts.
z.config({ jitless: true });
