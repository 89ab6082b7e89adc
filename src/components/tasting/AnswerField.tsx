import { memo } from 'react';
import type { Category } from '../../../domain/catalogue/kinds';
import { COMMON_AROMAS } from '../../../domain/tasting/aromas';
import type { GridField } from '../../../domain/tasting/grids';
import { NOTE_LIMITS, type Answer } from '../../../domain/tasting/notes';
import { TextField } from '../common';
import { AromaField } from './AromaField';
import { ScaleField } from './ScaleField';

interface Props {
  field: GridField;
  answer: Answer | undefined;
  category?: Category;
  onAnswer: (fieldId: string, answer: Answer | undefined) => void;
}

/** Memoised, so that a keystroke redraws one field and not the whole grid. */
export const AnswerField = memo(function AnswerField({ field, answer, category, onAnswer }: Props) {
  const { id, label, type } = field;
  const onChange = (next: Answer | undefined) => onAnswer(id, next);
  switch (type) {
    case 'scale':
      return (
        <ScaleField
          label={label}
          level={typeof answer === 'number' ? answer : undefined}
          onChange={onChange}
        />
      );
    case 'aroma':
      return (
        <AromaField
          label={label}
          offered={category ? COMMON_AROMAS[category] : []}
          chosen={Array.isArray(answer) ? answer : []}
          onChange={onChange}
        />
      );
    case 'text':
      return (
        <TextField
          label={label}
          multiline={id !== 'look'}
          maxLength={NOTE_LIMITS.text}
          value={typeof answer === 'string' ? answer : ''}
          onChangeText={onChange}
        />
      );
  }
});
