import { buildCatalogue } from '../buildCatalogue';
import { IdBook } from '../records/idBook';
import { Report } from '../report';
import type { Imported } from '../rows';

export function buildFrom(read: (report: Report) => Imported[], ids = new IdBook()) {
  const report = new Report();
  const catalogue = buildCatalogue(read(report), { ids, report, progress: () => {} });
  const producersNamed = (name: string) => catalogue.producers.filter((p) => p.name === name);
  const ownedBy = (name: string) => (record: { producerId: string }) =>
    record.producerId === producersNamed(name)[0]?.id;
  function pathOf(regionId?: string): string[] {
    const region = catalogue.regions.find(({ id }) => id === regionId);
    return region ? [region.name, ...pathOf(region.parentId)] : [];
  }
  return {
    catalogue,
    report,
    producersNamed,
    pathOf,
    regionsOf: (name: string) => pathOf(producersNamed(name)[0]?.regionId),
    venuesOf: (name: string) => catalogue.venues.filter(ownedBy(name)),
    drinksOf: (name: string) => catalogue.drinks.filter(ownedBy(name)),
    reasonsFor: (name: string) =>
      report.entries.filter((e) => e.name === name).map((e) => e.reason),
  };
}
