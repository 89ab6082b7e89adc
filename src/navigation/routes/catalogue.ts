import { CatalogueDownloadScreen } from '../../screens/catalogue/CatalogueDownloadScreen';
import { DataCreditsScreen } from '../../screens/catalogue/DataCreditsScreen';
import { DrinkScreen } from '../../screens/catalogue/DrinkScreen';
import { ProducerScreen } from '../../screens/catalogue/ProducerScreen';
import { RegionScreen } from '../../screens/catalogue/RegionScreen';
import { VenueScreen } from '../../screens/catalogue/VenueScreen';
import type { Screens } from '../types';

export type CatalogueParams = {
  Producer: { id: string };
  Drink: { id: string };
  Venue: { id: string };
  Region: { id: string };
  CatalogueDownload: undefined;
  DataCredits: undefined;
};

export const catalogueScreens: Screens<CatalogueParams> = {
  Producer: ProducerScreen,
  Drink: DrinkScreen,
  Venue: VenueScreen,
  Region: RegionScreen,
  CatalogueDownload: CatalogueDownloadScreen,
  DataCredits: DataCreditsScreen,
};
