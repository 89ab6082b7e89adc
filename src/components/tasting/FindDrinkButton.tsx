import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pouredFrom } from '../../../domain/tasting/noteForm';
import type { Poured } from '../../../domain/tasting/notes';
import { RecordPicker } from '../catalogue/RecordPicker';
import { Button } from '../common';

export function FindDrinkButton({ onPick }: { onPick: (drink: Poured) => void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('tasting.note.find');
  return (
    <>
      <Button compact variant="neutral" icon="search" label={label} onPress={() => setOpen(true)} />
      <RecordPicker
        visible={open}
        type="drink"
        title={label}
        onClose={() => setOpen(false)}
        onPick={(summary) => onPick(pouredFrom(summary))}
      />
    </>
  );
}
