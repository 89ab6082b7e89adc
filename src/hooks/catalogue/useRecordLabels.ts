import { isCountry } from '../../../domain/catalogue/kinds';
import type { Summary } from '../../../domain/catalogue/tables';
import { useCatalogue } from '../../context/CatalogueContext';
import { useFormat } from '../common/useFormat';

/** A record's name, the line below it, and its country. Countries are in the user's language. */
export function useRecordLabels() {
  const { tables } = useCatalogue();
  const format = useFormat();

  return (summary: Summary) => {
    const { type, name, producerName, style, town, regionId } = summary;
    const country = format.country(summary.country);
    if (type === 'region' && isCountry(summary)) return { name: country, detail: '', country: '' };

    const region = regionId && type !== 'drink' ? tables?.summary('region', regionId) : undefined;
    const place = region && !isCountry(region) ? format.region(region) : undefined;
    const maker = type === 'venue' && name.includes(producerName ?? '') ? undefined : producerName;
    const parts = [maker, style, place && town === region?.name ? undefined : town, place];
    return {
      name: type === 'region' ? format.region(summary) : name,
      detail: parts.filter(Boolean).join(' · '),
      country,
    };
  };
}
