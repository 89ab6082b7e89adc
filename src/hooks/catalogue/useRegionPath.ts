import { useMemo } from 'react';
import { isCountry } from '../../../domain/catalogue/kinds';
import { regionsAround } from '../../../domain/catalogue/pages/regionsAround';
import type { Summary } from '../../../domain/catalogue/tables';
import { useCatalogue } from '../../context/CatalogueContext';
import { useRecordLabels } from './useRecordLabels';

const listed = (names: (string | undefined)[]) => [...new Set(names.filter(Boolean))].join(' · ');

/** Where a record is: `path` names every region around it, and `place` is the short form. */
export function useRegionPath(summary: Summary) {
  const { tables } = useCatalogue();
  const labelsOf = useRecordLabels();
  const { country } = labelsOf(summary);
  const regions = useMemo(() => (tables ? regionsAround(tables, summary) : []), [tables, summary]);
  const names = regions
    .filter((region) => !isCountry(region))
    .map((region) => labelsOf(region).name);
  return {
    region: regions[0],
    path: listed([...names, country]),
    place: listed([summary.town, names[0], country]),
  };
}
