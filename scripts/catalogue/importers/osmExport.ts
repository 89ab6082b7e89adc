import { mapDefined } from '../collections';
import type { Report } from '../report';
import type { ProducerRow } from '../rows';
import { producerFromFeature, readOsmFeatures } from './osmFeatures';

/** An Overpass GeoJSON export, of any kind of producer. */
export const importOsmExport = (path: string, report: Report): ProducerRow[] =>
  mapDefined(readOsmFeatures(path), (feature) => producerFromFeature('osm', feature, report));
