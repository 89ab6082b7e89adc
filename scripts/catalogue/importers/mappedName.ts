import { namesOnlyATrade } from '../merge/names';

const CLOSED =
  /\((closed|former|disused|geschlossen|fermée?|cerrad[ao]|chius[ao])\b|[-–] closed$|permanently closed|\babandon(ed|ad[ao]|née?)$|^bodega abandonada|^(former |ehem(\.|alige))|^ancienne (cave|coop|distillerie|brasserie)|^antigua (bodega|destiler)|^ex[ -](cantina|distilleria)/i;

/** Why a name from a public map or list is not that of a working producer, if it is not. */
export function faultInName(name: string): string | undefined {
  if (/^Q\d+$/.test(name)) return 'named only by a Wikidata id';
  if (namesOnlyATrade(name)) return 'named only by its trade';
  return CLOSED.test(name) ? 'closed' : undefined;
}
