import type { Catalogue } from '../../domain/catalogue/records';

export const countCatalogue = ({ producers, drinks, venues, regions }: Catalogue) => ({
  producers: producers.length,
  drinks: drinks.length,
  venues: venues.length,
  regions: regions.length,
  countries: new Set(producers.map(({ country }) => country)).size,
  venuesWithHours: venues.filter(({ hours }) => hours).length,
});

export const countLine = (count: number, label: string): string =>
  `${count.toLocaleString('en').padStart(9)}  ${label}`;

export const describeCounts = (counts: ReturnType<typeof countCatalogue>): string =>
  Object.entries(counts)
    .map(([name, count]) => countLine(count, name.replace(/[A-Z]/g, ' $&').toLowerCase()))
    .join('\n');
