import { FlightScreen } from '../../screens/tasting/FlightScreen';
import { FlightSetupScreen } from '../../screens/tasting/FlightSetupScreen';
import { GridBuilderScreen } from '../../screens/tasting/GridBuilderScreen';
import { GridsScreen } from '../../screens/tasting/GridsScreen';
import { JoinFlightScreen } from '../../screens/tasting/JoinFlightScreen';
import { NoteEditorScreen } from '../../screens/tasting/NoteEditorScreen';
import { SavedScreen } from '../../screens/tasting/SavedScreen';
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

export const tastingScreens: Screens<TastingParams> = {
  NoteEditor: NoteEditorScreen,
  Saved: SavedScreen,
  FlightSetup: FlightSetupScreen,
  Flight: FlightScreen,
  JoinFlight: JoinFlightScreen,
  Grids: GridsScreen,
  GridBuilder: GridBuilderScreen,
};
