import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { isHidden, type Flight } from '../../../domain/tasting/flights';
import { Button, EmptyState, Loaded, Notice, Screen, UnderlineTabs } from '../../components/common';
import { FlightPeople } from '../../components/tasting/FlightPeople';
import { Mat } from '../../components/tasting/Mat';
import { RevealSheet } from '../../components/tasting/RevealSheet';
import { ScoreTable } from '../../components/tasting/ScoreTable';
import { useTasting } from '../../context/TastingContext';
import { useHeartbeat } from '../../hooks/common/useHeartbeat';
import { useEntries } from '../../hooks/tasting/useEntries';
import { useFlightActions } from '../../hooks/tasting/useFlightActions';
import { useFlight } from '../../hooks/tasting/useFlights';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

type Tab = 'mat' | 'scores' | 'people';

export function FlightScreen({ route }: ScreenProps<'Flight'>) {
  const { t } = useTranslation();
  const followed = useFlight(route.params.flightId);
  const flight = useHeartbeat(followed, followed.value?.state !== 'closed');
  if (flight.status === 'ready' && flight.value)
    return <Table key={flight.value.id} flight={flight.value} stale={flight.stale} />;
  return (
    <Screen title={t('tasting.flight.title')}>
      <Loaded from={flight}>
        {() => (
          <EmptyState
            icon="wine-outline"
            title={t('tasting.errors.flightNotFound')}
            hint={t('tasting.flight.goneHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Table({ flight, stale }: { flight: Flight; stale: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const myNotes = useEntries(useTasting().notes);
  const { isHost, close, leave, leaveLabel } = useFlightActions(flight);
  const [tab, setTab] = useState<Tab>('mat');
  const [revealing, setRevealing] = useState(false);
  const hidden = isHidden(flight);
  const closed = flight.state === 'closed';
  const tabs: Tab[] = hidden ? ['mat', 'people'] : ['mat', 'scores', 'people'];

  const hostButton = hidden ? (
    <Button icon="eye" label={t('tasting.flight.reveal')} onPress={() => setRevealing(true)} />
  ) : (
    <Button
      variant="neutral"
      label={t('tasting.flight.close')}
      busy={close.busy}
      onPress={close.run}
    />
  );

  return (
    <Screen layout="fixed" title={flight.name} footer={isHost && !closed && hostButton}>
      <UnderlineTabs
        tabs={tabs.map((key) => ({
          key,
          label: t(`tasting.flight.${key}`),
          count: key === 'people' ? flight.memberIds.length : undefined,
        }))}
        selected={tab}
        onSelect={setTab}
      />
      <ScrollView key={tab} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.pane}>
        {stale && <Notice kind="offline" message={t('common.errors.offline')} />}
        {tab === 'mat' && (
          <>
            {hidden && (
              <Notice
                message={t(isHost ? 'tasting.flight.blindSteps' : 'tasting.flight.guestHint')}
              />
            )}
            {closed && <Notice message={t('tasting.errors.flightClosed')} />}
            {!closed && flight.memberIds.length === 1 && (
              <Button
                variant="outline"
                icon="person-add-outline"
                label={t('tasting.flight.invite')}
                onPress={() => setTab('people')}
              />
            )}
            <Mat
              flight={flight}
              myNotes={myNotes}
              onOpen={(noteId) => navigate('NoteEditor', { noteId })}
            />
          </>
        )}
        {tab === 'scores' && <ScoreTable flight={flight} />}
        {tab === 'people' && (
          <>
            <FlightPeople flight={flight} />
            <Button variant="outline" label={leaveLabel} busy={leave.busy} onPress={leave.run} />
          </>
        )}
      </ScrollView>
      {revealing && hidden && <RevealSheet flight={flight} onClose={() => setRevealing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { padding: space.xl, gap: space.md } });
