import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Flight } from '../../../domain/tasting/flights';
import { useAccount } from '../../context/AccountContext';
import { space } from '../../theme';
import { AddEveryoneButton, InviteCard, PersonRow, PersonSheet } from '../friends';

export function FlightPeople({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const [shown, setShown] = useState<{ id: string; name: string }>();
  const place = { kind: 'flight', id: flight.id } as const;
  return (
    <>
      {flight.state !== 'closed' && (
        <InviteCard target={{ kind: 'flight', id: flight.code }} title={flight.name} />
      )}
      <AddEveryoneButton place={place} memberIds={flight.memberIds} />
      <View style={styles.rows}>
        {flight.memberIds.map((id) => {
          const { name = '', marks = {} } = flight.tasters[id] ?? {};
          const done = Object.keys(marks).length;
          return (
            <PersonRow
              key={id}
              person={{ id, name }}
              subtitle={t('tasting.flight.written', { done, total: flight.slots.length })}
              value={id === flight.hostId ? t('tasting.flight.host') : undefined}
              onPress={id === uid ? undefined : () => setShown({ id, name })}
            />
          );
        })}
      </View>
      <PersonSheet person={shown} place={place} onClose={() => setShown(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.xl } });
