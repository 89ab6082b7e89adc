import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { mapDefined } from '../collections';
import type { Importer } from '../rows';
import { producerFromFeature, readOsmFeatures } from './osmFeatures';

/** A file's features spill over its country's borders, so the position decides the country. */
export const importOsmWineries: Importer = (folder, report) => ({
  producers: readdirSync(folder)
    .filter((file) => file.endsWith('.geojson'))
    .flatMap((file) =>
      mapDefined(readOsmFeatures(join(folder, file)), (feature) =>
        producerFromFeature('osm-wineries', feature, report),
      ),
    ),
});
