import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  flightNoteId,
  slotResults,
  type Flight,
  type SlotResult,
} from '../../../domain/tasting/flights';
import type { Note } from '../../../domain/tasting/notes';
import type { Entries } from '../../../domain/tasting/sync/SyncedCollection';
import type { Entry } from '../../../domain/tasting/sync/types';
import { useCramped } from '../../hooks/common/useCramped';
import { useDrafts } from '../../hooks/tasting/useDrafts';
import { colors, radius, space } from '../../theme';
import { Avatar, Text, Touchable } from '../common';
import { LetterDisc } from './LetterDisc';
import { StatusLine, WAITING_LOOK } from './StatusLine';

const FACES_SHOWN = 4;

const PROGRESS = {
  none: { icon: 'create-outline', color: 'accent', words: 'tasting.note.write' },
  draft: { icon: 'create-outline', color: 'warning', words: 'tasting.note.draft' },
  waiting: { ...WAITING_LOOK, words: 'tasting.note.waiting' },
  done: { icon: 'checkmark-circle', color: 'success', words: 'tasting.flight.noteDone' },
} as const;

function progressOf(mine: Entry<Note> | undefined) {
  if (!mine?.body) return 'none';
  return mine.waiting ? 'waiting' : 'done';
}

interface Props {
  flight: Flight;
  myNotes: Entries<Note> | undefined;
  onOpen: (noteId: string) => void;
}

export function Mat({ flight, myNotes, onOpen }: Props) {
  const { drafts } = useDrafts();
  return (
    <View style={styles.mat}>
      {slotResults(flight).map((slot) => {
        const noteId = flightNoteId(flight.id, slot.label);
        return (
          <Glass
            key={slot.label}
            slot={slot}
            tasters={flight.memberIds.length}
            progress={drafts[noteId] ? 'draft' : progressOf(myNotes?.get(noteId))}
            onPress={() => onOpen(noteId)}
          />
        );
      })}
    </View>
  );
}

interface GlassProps {
  slot: SlotResult;
  tasters: number;
  progress: keyof typeof PROGRESS;
  onPress: () => void;
}

function Glass({ slot: { label, drink, writers }, tasters, progress, onPress }: GlassProps) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const glass = t('tasting.flight.glass', { letter: label });
  const written = t('tasting.flight.written', { done: writers.length, total: tasters });
  const { words, ...look } = PROGRESS[progress];
  const status = { ...look, text: t(words) };
  const names = writers.map(({ name }) => name);
  return (
    <Touchable
      label={[glass, drink?.drinkName, written, ...names, status.text].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.glass, cramped && styles.wide]}
    >
      <LetterDisc letter={label} size={72} />
      <View style={styles.names}>
        <Text variant="strong" centered>
          {drink?.drinkName ?? glass}
        </Text>
        {drink?.producerName ? (
          <Text variant="secondary" centered>
            {drink.producerName}
          </Text>
        ) : null}
      </View>
      <View style={styles.writers}>
        {writers.slice(0, FACES_SHOWN).map(({ uid, name }) => (
          <Avatar key={uid} name={name} size={FACE} />
        ))}
        <Text variant="caption" centered>
          {written}
        </Text>
      </View>
      <StatusLine {...status} />
    </Touchable>
  );
}

const FACE = 22;

const styles = StyleSheet.create({
  mat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  glass: {
    width: '48.3%',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  wide: { width: '100%' },
  names: { flexGrow: 1, alignSelf: 'stretch' },
  writers: {
    minHeight: FACE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
