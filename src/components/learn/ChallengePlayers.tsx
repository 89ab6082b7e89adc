import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '../../../domain/friends/friendship';
import type { Challenge } from '../../../domain/learn/challenges';
import { Icon } from '../../platform/Icon';
import { colors } from '../../theme';
import { Notice, Section } from '../common';
import { PersonRow } from '../friends';
import { Ranking } from './Ranking';

interface Props {
  challenge: Challenge;
  onOpen: (person: Person) => void;
}

/** Who has finished while a Challenge is open, and the results once it is not. */
export function ChallengePlayers({ challenge, onOpen }: Props) {
  const { t } = useTranslation();
  const { state, hostId, memberIds, names, finishedIds, scores, questionIds } = challenge;
  const people = memberIds.map((id) => ({ id, name: names[id] ?? '', score: scores[id] ?? 0 }));
  const hasFinished = ({ id }: Person) => finishedIds.includes(id);

  function statusOf(person: Person) {
    if (hasFinished(person)) return t('learn.challenge.finished');
    if (person.id === hostId) return undefined;
    return t(state === 'open' ? 'learn.challenge.waiting' : 'learn.challenge.missed');
  }

  const rows = (listed: Person[]) => (
    <View>
      {listed.map((person) => (
        <PersonRow
          key={person.id}
          inset
          person={person}
          subtitle={person.id === hostId ? t('learn.host') : undefined}
          value={statusOf(person)}
          trailing={
            hasFinished(person) && <Icon name="checkmark-circle" size={20} color={colors.success} />
          }
          onPress={() => onOpen(person)}
        />
      ))}
    </View>
  );

  if (state === 'open')
    return (
      <>
        <Notice message={t('learn.challenge.rules')} />
        <Section title={t('learn.room.players', { count: people.length })}>{rows(people)}</Section>
      </>
    );
  return (
    <Section title={t('learn.challenge.results')}>
      <Ranking entries={people.filter(hasFinished)} total={questionIds.length} onOpen={onOpen} />
      {rows(people.filter((person) => !hasFinished(person)))}
    </Section>
  );
}
