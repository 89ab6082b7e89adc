import { namesOnlyATrade } from '../merge/names';

const CLOSED =
  /\((closed|former|disused|geschlossen|fermée?|cerrad[ao]|chius[ao])\b|[-–] closed$|permanently closed/i;
const SOUNDS_CLOSED =
  /\babandon(ed|ad[ao]|née?)$|^bodega abandonada|^(former |ehem(\.|alige))|^ancienne (cave|coop|distillerie|brasserie)|^antigua (bodega|destiler)|^ex[ -](cantina|distilleria)/i;

/** Why a name from a public map or list is not that of a working producer, if it is not. */
export function faultInName(name: string, website: string | undefined): string | undefined {
  if (/^Q\d+$/.test(name)) return 'named only by a Wikidata id';
  if (CLOSED.test(name)) return 'closed';
  // With a website, "The Brewhouse" and "Antigua Bodega" are real names.
  if (website) return undefined;
  if (namesOnlyATrade(name)) return 'named only by its trade';
  return SOUNDS_CLOSED.test(name) ? 'closed' : undefined;
}
