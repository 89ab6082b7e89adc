import { matchKey } from '../clean/text';
import { findTown } from '../places/gazetteer';
import { stateCodeOf } from '../places/states';
import { findVillage } from '../places/villages';
import type { Importer } from '../rows';
import { readStarter } from '../starter/readStarter';

const source = 'starter';
/** Elsewhere wine regions take no notice of state lines, and hang under their country. */
const BROWSED_BY_STATE = ['AR', 'AU', 'BR', 'CA', 'DE', 'GB', 'JP', 'MX', 'US', 'ZA'];
const regionKey = (key: string) => `starter:${key}`;

function townCentre(country: string, town: string, state?: string) {
  const stateCode = stateCodeOf(country, state);
  return findTown(country, town, stateCode) ?? findVillage(town, stateCode);
}

export const importStarter: Importer = (folder) => {
  const { regions, producers } = readStarter(folder);
  return {
    regions: regions.map(({ key, parent, centre, state, ...region }) => ({
      ...region,
      source,
      ref: key,
      key: regionKey(key),
      parents: parent ? [regionKey(parent)] : [],
      state: region.wholeState || BROWSED_BY_STATE.includes(region.country) ? state : undefined,
      centre: townCentre(region.country, centre, state),
    })),
    producers: producers.map(({ near, region, drinks, ...producer }) => ({
      ...producer,
      source,
      ref: producer.country,
      key: `starter:${producer.country}:${producer.state}:${matchKey(producer.name)}`,
      region: region && regionKey(region),
      position: townCentre(producer.country, near ?? producer.town, producer.state),
      approximate: true,
      drinks: drinks.map((drink) => ({ ...drink, source, ref: producer.name })),
    })),
  };
};
