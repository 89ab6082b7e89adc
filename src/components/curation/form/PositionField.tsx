import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readSoFar } from '../../../../domain/curation/recordForm';
import { writePosition } from '../../../../domain/curation/typedPosition';
import { useDoorPosition } from '../../../hooks/curation/useDoorPosition';
import type { RecordControl } from '../../../hooks/curation/useRecordForm';
import { Button, Notice, TextField } from '../../common';
import { VenueMap } from '../../near_me/VenueMap';

const EXAMPLE = writePosition({ lat: 44.8378, lng: -0.5792 });

export function PositionField({ control }: { control: RecordControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'position' });
  const here = useDoorPosition((found) => field.onChange(writePosition(found)));
  const { position } = readSoFar({ position: field.value });
  const hint = t('curation.form.positionHint', { example: EXAMPLE });
  return (
    <>
      <TextField
        ref={field.ref}
        label={t('curation.field.position')}
        hint={hint}
        error={fieldState.error && hint}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Button
        variant="outline"
        icon="locate"
        label={t('curation.form.hereNow')}
        busy={here.busy}
        onPress={here.locate}
      />
      <Notice kind="error" message={here.problem} />
      {position && <VenueMap key={writePosition(position)} venue={position} />}
    </>
  );
}
