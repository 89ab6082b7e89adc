import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Flight } from '../../../domain/tasting/flights';
import { call } from '../../api/call';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useTasting } from '../../context/TastingContext';
import { useAction } from '../common/useAction';

export function useFlightActions({ id: flightId, hostId }: Flight) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { confirm } = useFeedback();
  const { notes } = useTasting();
  const isHost = useAccount().uid === hostId;

  const close = useAction(
    async () => {
      const sure = await confirm({
        title: t('tasting.flight.closeQuestion'),
        message: t('tasting.flight.closeHint'),
        confirmLabel: t('tasting.flight.close'),
      });
      if (!sure) return;
      // Or the host's own last note could arrive late.
      await notes.sync();
      await call('closeFlight', { flightId });
    },
    { needsConnection: true },
  );

  const leaveLabel = t(isHost ? 'tasting.flight.delete' : 'tasting.flight.leave');
  const leave = useAction(
    async () => {
      const sure = await confirm({
        title: t(isHost ? 'tasting.flight.deleteQuestion' : 'tasting.flight.leaveQuestion'),
        message: t('tasting.flight.notesStay'),
        confirmLabel: leaveLabel,
        danger: true,
      });
      if (!sure) return;
      await call('leaveFlight', { flightId });
      goBack();
    },
    { needsConnection: true },
  );

  return { isHost, close, leave, leaveLabel };
}
