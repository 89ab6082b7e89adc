import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CheckedForm, NoteForm } from '../../../domain/tasting/noteForm';
import { NOTE_LIMITS, type Poured } from '../../../domain/tasting/notes';
import { Card, FormField, IconButton } from '../common';
import { DrinkLine } from './DrinkLine';
import { FindDrinkButton } from './FindDrinkButton';

interface Props {
  control: Control<NoteForm, unknown, CheckedForm>;
  picked: Poured | null;
  onPick: (drink: Poured | null) => void;
}

/** Free text, until a catalogue drink is picked and takes its place as a card. */
export function DrinkField({ control, picked, onPick }: Props) {
  const { t } = useTranslation();
  if (picked) {
    const label = t('tasting.note.changeDrink');
    return (
      <Card>
        <DrinkLine
          drink={picked}
          trailing={
            <IconButton icon="close" color="muted" label={label} onPress={() => onPick(null)} />
          }
        />
      </Card>
    );
  }
  return (
    <>
      <FormField
        control={control}
        name="drinkName"
        label={t('common.type.drink')}
        maxLength={NOTE_LIMITS.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FindDrinkButton onPick={onPick} />
    </>
  );
}
