import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { mayRemove } from '../../../../domain/curation/team';
import type { Person } from '../../../../domain/friends/friendship';
import { useTeam } from '../../../hooks/curation/useTeam';
import { space } from '../../../theme';
import { Button, Loaded, Section, Text, WordButton } from '../../common';
import { CodeField, PersonRow, PersonSheet } from '../../friends';

export function TeamPane({ producerId }: { producerId: string }) {
  const { t } = useTranslation();
  const { uid, team, typedCode, typeCode, add, remove } = useTeam(producerId);
  const [person, setPerson] = useState<Person>();
  return (
    <Loaded from={team}>
      {(teammates) => (
        <ScrollView keyboardShouldPersistTaps="handled">
          {teammates.map((teammate) => (
            <PersonRow
              key={teammate.id}
              person={teammate}
              subtitle={t(teammate.isOwner ? 'curation.team.owner' : 'curation.team.member')}
              onPress={teammate.id === uid ? undefined : () => setPerson(teammate)}
              actions={
                mayRemove(uid, teammate) && (
                  <WordButton
                    icon="person-remove-outline"
                    label={t(teammate.id === uid ? 'curation.team.leave' : 'common.remove')}
                    spokenLabel={
                      teammate.id === uid
                        ? undefined
                        : t('curation.remove', { name: teammate.name })
                    }
                    disabled={remove.busy}
                    onPress={() => remove.run(teammate)}
                  />
                )
              }
            />
          ))}
          <View style={styles.adding}>
            <Section title={t('curation.team.add')}>
              <Text variant="secondary">{t('curation.team.hint')}</Text>
              <CodeField
                kind="friend"
                value={typedCode}
                onChangeText={typeCode}
                onSubmit={add.run}
                error={add.error}
              />
              <Button
                label={t('common.add')}
                disabled={!typedCode}
                busy={add.busy}
                onPress={add.run}
              />
            </Section>
          </View>
          <PersonSheet person={person} onClose={() => setPerson(undefined)} />
        </ScrollView>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ adding: { padding: space.xl } });
