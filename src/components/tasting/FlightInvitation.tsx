import { useTranslation } from 'react-i18next';
import { useFlightInvitation } from '../../hooks/tasting/useFlightInvitation';
import { Button, EmptyState, Hero, Loaded, Notice } from '../common';

interface Props {
  code: string;
  onJoined: (flightId: string) => void;
  onOtherCode: () => void;
}

/** What a code leads to, shown before joining. */
export function FlightInvitation({ code, onJoined, onOtherCode }: Props) {
  const { t } = useTranslation();
  const { invitation, join } = useFlightInvitation(code, onJoined);
  if (invitation.status === 'error') {
    return (
      <EmptyState
        icon="wine-outline"
        title={t(invitation.reason)}
        action={{ label: t('tasting.flight.otherCode'), onPress: onOtherCode }}
      />
    );
  }
  return (
    <Loaded from={invitation}>
      {({ name, hostName, blind, drinks, joined }) => (
        <>
          <Hero
            title={name}
            subtitle={[
              t('tasting.flight.hostedBy', { name: hostName }),
              t('tasting.flight.drinks', { count: drinks }),
            ].join('\n')}
            glyph="glass-wine"
          />
          <Notice message={blind ? t('tasting.flight.guestHint') : undefined} />
          <Notice kind="error" message={join.error} />
          <Button
            label={t(joined ? 'common.continue' : 'tasting.flight.joinIt')}
            busy={join.busy}
            onPress={join.run}
          />
        </>
      )}
    </Loaded>
  );
}
