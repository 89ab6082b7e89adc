import { useCallback } from 'react';
import { call } from '../../api/call';
import { useAction } from '../common/useAction';
import { useFetched } from '../common/useFetched';
import { useKeptUntilAnswered } from '../friends/useKeptCodes';

export function useFlightInvitation(code: string, onJoined: (flightId: string) => void) {
  const invitation = useFetched(useCallback(() => call('previewFlight', { code }), [code]));
  const join = useAction(async () => onJoined((await call('joinFlight', { code })).flightId), {
    inline: true,
  });
  const answered = invitation.status === 'ready' || invitation.status === 'error';
  useKeptUntilAnswered('flight', code, answered && join.reason !== 'common.errors.offline');
  return { invitation, join };
}
