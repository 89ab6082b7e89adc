import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCodeOrLink } from '../../../domain/links';
import { Button, Screen, Text } from '../../components/common';
import { CodeField } from '../../components/friends';
import { FlightInvitation } from '../../components/tasting/FlightInvitation';
import { useOpenTarget } from '../../hooks/friends/useOpenTarget';
import type { ScreenProps } from '../../navigation/types';
import { linkOrigin } from '../../platform/links';

export function JoinFlightScreen({ navigation, route }: ScreenProps<'JoinFlight'>) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const code = route.params?.code;
  const [typed, setTyped] = useState(code ?? '');
  const [mistyped, setMistyped] = useState(false);
  const title = t('tasting.flight.join');

  function submit() {
    const target = readCodeOrLink('flight', typed, linkOrigin);
    setMistyped(!target);
    if (target?.kind === 'flight') navigation.setParams({ code: target.id });
    else if (target) openTarget(target);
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
      <Text>{t('tasting.flight.joinHint')}</Text>
      <CodeField
        kind="flight"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setMistyped(false);
        }}
        error={mistyped ? t('tasting.flight.badCode') : undefined}
        onSubmit={submit}
      />
      <Button
        variant="outline"
        icon="scan"
        label={t('tasting.flight.scan')}
        onPress={() => navigation.replace('Scan', { from: 'JoinFlight' })}
      />
    </Screen>
  );
}
