import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/common';
import { JoinByCode } from '../../components/friends';
import { FlightInvitation } from '../../components/tasting/FlightInvitation';
import { useTypedCode } from '../../hooks/friends/useTypedCode';
import type { ScreenProps } from '../../navigation/types';

export function JoinFlightScreen({ navigation, route }: ScreenProps<'JoinFlight'>) {
  const { t } = useTranslation();
  const code = route.params?.code;
  const typed = useTypedCode('flight', code ?? '');
  const title = t('tasting.flight.join');

  function submit() {
    const submitted = typed.submit();
    if (submitted) navigation.setParams({ code: submitted });
  }

  if (code) {
    return (
      <Screen title={title}>
        <FlightInvitation
          key={code}
          code={code}
          onJoined={(flightId) => navigation.replace('Flight', { flightId })}
          onOtherCode={() => navigation.setParams({ code: undefined })}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<Button label={t('common.continue')} onPress={submit} />}>
      <JoinByCode
        kind="flight"
        value={typed.text}
        onChangeText={typed.type}
        error={typed.unreadable ? t('tasting.flight.badCode') : undefined}
        onSubmit={submit}
        onScan={() => navigation.replace('Scan', { from: 'JoinFlight' })}
      />
    </Screen>
  );
}
