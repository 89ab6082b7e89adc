import { useCallback, useMemo } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Category } from '../../../domain/catalogue/kinds';
import { categoryOfGrid, freezeGrid, thawGrid, type Grid } from '../../../domain/tasting/grids';
import {
  carryOver,
  withAnswer,
  type CheckedForm,
  type NoteForm,
} from '../../../domain/tasting/noteForm';
import type { Answer, Poured } from '../../../domain/tasting/notes';
import { useFeedback } from '../../context/FeedbackContext';
import { useTastingWords } from './useTastingWords';

/** The parts of the note's form that are tapped, not typed: its drink, its grid and the answers. */
export function useNoteGrid({ control, getValues }: UseFormReturn<NoteForm, unknown, CheckedForm>) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { fieldsOf } = useTastingWords();
  const picked = useController({ control, name: 'picked' }).field;
  const gridId = useController({ control, name: 'gridId' }).field;
  const customGrid = useController({ control, name: 'customGrid' }).field;
  const answers = useController({ control, name: 'values' }).field;

  const grid = useMemo(
    () => ({
      fields: fieldsOf({ gridId: gridId.value, customGrid: customGrid.value }),
      category: categoryOfGrid(gridId.value),
      custom: thawGrid(customGrid.value),
    }),
    [customGrid.value, fieldsOf, gridId.value],
  );

  function planSwitch(to: Category | Grid) {
    const next =
      typeof to === 'string'
        ? { gridId: to, customGrid: '' }
        : { gridId: to.id, customGrid: freezeGrid(to) };
    const { kept, loses } = carryOver(getValues('values'), fieldsOf(next));
    const apply = () => {
      answers.onChange(kept);
      gridId.onChange(next.gridId);
      customGrid.onChange(next.customGrid);
    };
    return { loses, apply };
  }

  async function chooseGrid(to: Category | Grid) {
    const { loses, apply } = planSwitch(to);
    const question = {
      title: t('tasting.grids.switchQuestion'),
      message: t('tasting.grids.switchHint'),
      confirmLabel: t('common.continue'),
    };
    if (!loses || (await confirm(question))) apply();
  }

  function pick(drink: Poured | null) {
    picked.onChange(drink);
    const itsGrid = drink?.category && !grid.custom ? planSwitch(drink.category) : undefined;
    if (itsGrid && !itsGrid.loses) itsGrid.apply();
  }

  const setAnswers = answers.onChange;
  const setAnswer = useCallback(
    (fieldId: string, answer: Answer | undefined) =>
      setAnswers(withAnswer(getValues('values'), fieldId, answer)),
    [getValues, setAnswers],
  );

  return {
    ...grid,
    picked: picked.value,
    pick,
    chooseGrid,
    answers: answers.value,
    setAnswer,
  };
}
