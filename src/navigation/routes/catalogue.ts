import type { Screens } from '../types';

export type CatalogueParams = {
  Producer: { id: string };
  Drink: { id: string };
  Venue: { id: string };
  Region: { id: string };
  CatalogueDownload: undefined;
  DataCredits: undefined;
};

export const catalogueScreens: Screens<CatalogueParams> = {};
