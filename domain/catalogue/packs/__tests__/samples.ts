import type { Catalogue, Drink, Producer, Region, Venue } from '../../records';

const common = { aliases: [], country: 'DE', source: ['starter'], updatedAt: 1000 };

export const aRegion = (id: string, fields: Partial<Region> = {}): Region => ({
  ...common,
  id,
  name: id,
  level: 'area',
  ...fields,
});

export const aProducer = (id: string, fields: Partial<Producer> = {}): Producer => ({
  ...common,
  id,
  name: `Weingut ${id}`,
  kind: 'winery',
  categories: ['wine'],
  regionId: 'mosel',
  description: `About ${id}`,
  ...fields,
});

export const aDrink = (id: string, producerId: string, fields: Partial<Drink> = {}): Drink => ({
  ...common,
  id,
  name: id,
  producerId,
  regionId: 'mosel',
  category: 'wine',
  grapes: ['Riesling'],
  ...fields,
});

export const aVenue = (id: string, producerId: string, fields: Partial<Venue> = {}): Venue => ({
  ...common,
  id,
  name: id,
  producerId,
  regionId: 'mosel',
  lat: 49.9,
  lng: 7.05,
  timeZone: 'Europe/Berlin',
  ...fields,
});

export const sampleCatalogue = (lists: Partial<Catalogue> = {}): Catalogue => ({
  regions: [aRegion('de', { level: 'country' }), aRegion('mosel', { parentId: 'de' })],
  producers: [aProducer('adler'), aProducer('berg')],
  drinks: [aDrink('kabinett', 'adler'), aDrink('auslese', 'adler')],
  venues: [aVenue('keller', 'berg')],
  ...lists,
});
