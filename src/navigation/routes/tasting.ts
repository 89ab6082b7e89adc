import type { Screens } from '../types';

export type TastingParams = {
  NoteEditor: { noteId?: string; drinkId?: string } | undefined;
  Saved: undefined;
  FlightSetup: undefined;
  Flight: { flightId: string };
  JoinFlight: { code?: string } | undefined;
  Grids: undefined;
  GridBuilder: { gridId?: string } | undefined;
};

export const tastingScreens: Screens<TastingParams> = {};
