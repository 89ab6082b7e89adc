import { join } from 'node:path';
import { ownHost } from '../clean/contact';
import { mapDefined } from '../collections';
import type { Importer } from '../rows';
import { kindByName } from './kindByName';
import { faultInName } from './mappedName';
import { nameAndPlace, readOsmFeatures } from './osmFeatures';

const source = 'osm-distilleries';
const OPENLY_LICENSED = ['osm', 'wikidata', 'osm+wikidata'];

export const importOsmDistilleries: Importer = (folder, report) => ({
  producers: mapDefined(
    readOsmFeatures(join(folder, 'distilleries.geojson')),
    ({ ref, position, tags: { name = '', website, source: takenFrom = '' } }) => {
      const origin = { source, ref, name } as const;
      const fault = OPENLY_LICENSED.includes(takenFrom)
        ? faultInName(name, website)
        : 'not openly licensed';
      if (fault) return report.leftOut(origin, fault);
      return {
        ...origin,
        key: `${source}:${nameAndPlace(name, position)}`,
        kind: kindByName(name, 'distillery'),
        position,
        website,
        // Wikidata lists distilleries that closed a century ago, and this file does not mark them.
        unconfirmed: takenFrom === 'wikidata' && !ownHost(website),
      };
    },
  ),
});
