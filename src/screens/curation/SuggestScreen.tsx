import { useTranslation } from 'react-i18next';
import { LISTING_TYPES } from '../../../domain/curation/calls';
import { MAX_COMMENT_LENGTH } from '../../../domain/curation/submissions';
import { Chip, FormField } from '../../components/common';
import { ChipsField } from '../../components/curation/form/ChipsField';
import { RecordSections } from '../../components/curation/form/RecordSections';
import { FormScreen } from '../../components/curation/FormScreen';
import { useSuggestForm } from '../../hooks/curation/useSuggestForm';
import type { ScreenProps } from '../../navigation/types';

export function SuggestScreen({ route }: ScreenProps<'Suggest'>) {
  const { t } = useTranslation();
  const { form, type, chooseType } = useSuggestForm(route.params);
  return (
    <FormScreen title={t('curation.suggest.title')} submitting={form.submitting}>
      <ChipsField label={t('curation.suggest.question')}>
        {LISTING_TYPES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`common.type.${each}`)}
            selected={each === type}
            onPress={() => chooseType(each)}
          />
        ))}
      </ChipsField>
      <RecordSections form={form} />
      <FormField
        multiline
        control={form.control}
        name="comment"
        label={t('curation.suggest.comment')}
        hint={t('curation.suggest.hint')}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </FormScreen>
  );
}
