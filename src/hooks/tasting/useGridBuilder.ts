import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { customGridSchema, type Grid, type GridField } from '../../../domain/tasting/grids';
import { call } from '../../api/call';
import { useFeedback } from '../../context/FeedbackContext';
import { newId } from '../../platform/ids';
import { useAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';

const newField = (): GridField => ({ id: newId(), label: '', type: 'scale' });

export function useGridBuilder(saved: Grid | undefined) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { confirm } = useFeedback();
  const [start] = useState(() => saved ?? { id: newId(), name: '', fields: [newField()] });
  const { control, handleSubmit, formState } = useForm<Grid>({
    resolver: zodResolver(customGridSchema),
    defaultValues: start,
  });
  const list = useFieldArray({ control, name: 'fields', keyName: 'key' });
  const release = useDiscardGuard(formState.isDirty);

  function leave() {
    release();
    goBack();
  }

  const save = useAction((grid: Grid) => call('saveGrid', grid).then(leave), { inline: true });

  const remove = useAction(async () => {
    const sure = await confirm({
      title: t('tasting.grids.deleteQuestion'),
      message: t('tasting.grids.notesStay'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (sure) await call('deleteGrid', { id: start.id }).then(leave);
  });

  return {
    control,
    fields: list.fields,
    addField: () => list.append(newField(), { focusName: `fields.${list.fields.length}.label` }),
    moveField: list.move,
    removeField: list.remove,
    submit: handleSubmit((grid) => save.run(grid)),
    save,
    remove,
  };
}
