import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { categoryOfGrid } from '../../../domain/tasting/grids';
import type { NoteEntry } from '../../../domain/tasting/noteList';
import { useFormat } from '../../hooks/common/useFormat';
import { useTastingWords } from '../../hooks/tasting/useTastingWords';
import { colors, space } from '../../theme';
import { Text, Touchable } from '../common';
import { DrinkLine } from './DrinkLine';
import { ScoreBadge } from './ScoreBadge';
import { StatusLine, WAITING_LOOK } from './StatusLine';

const AROMAS_SHOWN = 3;

interface Props {
  note: NoteEntry;
  onOpen: (noteId: string) => void;
  /** Drops the row's own gutters. */
  inset?: boolean;
}

export const NoteRow = memo(function NoteRow({ note, onOpen, inset }: Props) {
  const { t } = useTranslation();
  const words = useTastingWords();
  const { drinkName, producerName, vintage, score, values, createdAt, category, gridId } =
    note.body;
  const date = useFormat().date(createdAt);
  const year = String(vintage ?? '');
  const title = drinkName.includes(year) ? drinkName : `${drinkName} ${year}`;
  const aromas = Object.values(values).flatMap((answer) => (Array.isArray(answer) ? answer : []));
  const waiting = note.waiting && t('tasting.note.waiting');
  const scored = score !== undefined && t('tasting.note.scored', { score });
  return (
    <Touchable
      label={[title, producerName, date, scored, waiting].filter(Boolean).join(', ')}
      onPress={() => onOpen(note.id)}
      style={[styles.row, !inset && styles.gutters]}
    >
      <DrinkLine
        drink={{ drinkName: title, producerName, category: category ?? categoryOfGrid(gridId) }}
        trailing={score !== undefined && <ScoreBadge score={score} />}
      >
        <Text variant="caption">
          {[date, ...aromas.slice(0, AROMAS_SHOWN).map(words.aroma)].join(' · ')}
        </Text>
        {waiting ? <StatusLine {...WAITING_LOOK} text={waiting} /> : null}
      </DrinkLine>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  gutters: { marginHorizontal: space.xl },
});
