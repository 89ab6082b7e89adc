import type { curationCalls } from '../../../domain/curation/calls';
import { deleteMatches } from '../shared/deleteMatches';
import type { Feature } from '../shared/feature';
import { readAll } from '../shared/readAll';
import { readFlaggedQuestion, readReportedPerson } from './caseDetails';
import { decideClaim, decideReport, decideSuggestion, finishWithdrawals } from './moderate';
import { claimsBy, seatsOf, suggestionsBy } from './refs';
import { saveListing } from './saveListing';
import { claimProducer, flagQuestion, flagRecord, suggestRecord } from './submit';
import { addTeammate, listTeam, removeTeammate } from './team';

export const curation: Feature<typeof curationCalls> = {
  handlers: {
    suggestRecord,
    flagRecord,
    flagQuestion,
    claimProducer,
    saveListing,
    listTeam,
    addTeammate,
    removeTeammate,
    decideSuggestion,
    decideClaim,
    decideReport,
    readFlaggedQuestion,
    readReportedPerson,
  },
  sweep: finishWithdrawals,
  // Seats go with the user's own document, and no record names its editor.
  async eraseUser(uid) {
    await Promise.all([deleteMatches(suggestionsBy(uid)), deleteMatches(claimsBy(uid))]);
  },
  async exportUser(uid) {
    const [suggestions, claims, producerSeats] = await Promise.all([
      readAll(suggestionsBy(uid)),
      readAll(claimsBy(uid)),
      readAll(seatsOf(uid)),
    ]);
    return { suggestions, claims, producerSeats };
  },
};
