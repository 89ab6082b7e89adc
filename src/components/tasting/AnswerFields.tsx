import type { Category } from '../../../domain/catalogue/kinds';
import { COMMON_AROMAS } from '../../../domain/tasting/aromas';
import type { GridField } from '../../../domain/tasting/grids';
import type { Answers } from '../../../domain/tasting/noteForm';
import { NOTE_LIMITS, type Answer } from '../../../domain/tasting/notes';
import { TextField } from '../common';
import { AromaField } from './AromaField';
import { ScaleField } from './ScaleField';

interface Props {
  fields: GridField[];
  answers: Answers;
  category?: Category;
  onAnswer: (fieldId: string, answer: Answer | undefined) => void;
}

export function AnswerFields({ fields, answers, category, onAnswer }: Props) {
  return fields.map(({ id, label, type }) => {
    const answer = answers[id];
    const onChange = (next: Answer | undefined) => onAnswer(id, next);
    switch (type) {
      case 'scale':
        return (
          <ScaleField
            key={id}
            label={label}
            level={typeof answer === 'number' ? answer : undefined}
            onChange={onChange}
          />
        );
      case 'aroma':
        return (
          <AromaField
            key={id}
            label={label}
            offered={category ? COMMON_AROMAS[category] : []}
            chosen={Array.isArray(answer) ? answer : []}
            onChange={onChange}
          />
        );
      case 'text':
        return (
          <TextField
            key={id}
            label={label}
            multiline={id !== 'look'}
            maxLength={NOTE_LIMITS.text}
            value={typeof answer === 'string' ? answer : ''}
            onChangeText={onChange}
          />
        );
    }
  });
}
