import type { tastingCalls } from '../../../domain/tasting/calls';
import type { Feature } from '../shared/feature';
import { exportTasting } from './exportTasting';
import { deleteGrid, saveGrid } from './grids';
import { closeFlight, createFlight, listFlightBottles, revealFlight } from './hostFlight';
import {
  joinFlight,
  leaveAllFlights,
  leaveFlight,
  previewFlight,
  renameTaster,
  separateTasters,
} from './membership';
import { saveFlightNote } from './saveFlightNote';
import { suggestFromSpeech } from './suggestFromSpeech';

export const tasting: Feature<typeof tastingCalls> = {
  handlers: {
    // Not the call's `now`, which is already a few database reads old.
    serverTime: async () => Date.now(),
    createFlight,
    previewFlight,
    joinFlight,
    leaveFlight,
    listFlightBottles,
    revealFlight,
    closeFlight,
    saveFlightNote,
    saveGrid,
    deleteGrid,
    suggestFromSpeech,
  },
  eraseUser: leaveAllFlights,
  exportUser: exportTasting,
  onRename: renameTaster,
  onBlock: separateTasters,
};
