import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { withSuggestion } from '../../../domain/tasting/voice/suggestAnswers';
import {
  Button,
  Columns,
  FormField,
  Loaded,
  Notice,
  Screen,
  Section,
  WordButton,
} from '../../components/common';
import { AnswerField } from '../../components/tasting/AnswerField';
import { ClosedNote } from '../../components/tasting/ClosedNote';
import { DrinkField } from '../../components/tasting/DrinkField';
import { GlassCard } from '../../components/tasting/GlassCard';
import { GridChoice } from '../../components/tasting/GridChoice';
import { StatusLine, WAITING_LOOK } from '../../components/tasting/StatusLine';
import { VoiceNote } from '../../components/tasting/VoiceNote';
import { useAiFeature } from '../../hooks/account/useAiFeature';
import { useNoteEditor } from '../../hooks/tasting/useNoteEditor';
import { useNoteGrid } from '../../hooks/tasting/useNoteGrid';
import { useNoteSubject, type NoteSubject } from '../../hooks/tasting/useNoteSubject';
import type { ScreenProps } from '../../navigation/types';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation();
  const subject = useNoteSubject(route.params ?? {});
  if (subject.value) return <Editor subject={subject.value} />;
  return (
    <Screen closes title={t('tasting.note.title')}>
      <Loaded from={subject}>{() => null}</Loaded>
    </Screen>
  );
}

function Editor({ subject }: { subject: NoteSubject }) {
  const { saved, glass, draft, waiting } = subject;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const voiceOn = useAiFeature('aiVoiceOn');
  const { form, restored, discardDraft, save, remove } = useNoteEditor(subject);
  const grid = useNoteGrid(form);
  const { control } = form;
  const closed = glass?.flight?.closed ?? false;
  // Typing that the closing caught unsaved stays open, to be kept as a personal note.
  const locked = closed && !draft ? saved : undefined;

  const fields = (
    <>
      <Notice message={closed ? t('tasting.note.late') : undefined} />
      {!glass && <DrinkField control={control} picked={grid.picked} onPick={grid.pick} />}
      <Columns>
        <FormField
          control={control}
          name="score"
          label={t('tasting.note.score')}
          invalid={t('tasting.note.badScore')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="vintage"
          label={t('tasting.note.vintage')}
          invalid={t('tasting.note.badVintage')}
          inputMode="numeric"
        />
      </Columns>
      <Section title={t('tasting.grids.grid')}>
        <GridChoice category={grid.category} custom={grid.custom} onChoose={grid.chooseGrid} />
      </Section>
      <Section title={t('tasting.note.inTheGlass')} />
      {voiceOn && (
        <VoiceNote
          fields={grid.fields}
          onKeep={({ fieldId, value }) =>
            grid.setAnswer(fieldId, withSuggestion(grid.answers[fieldId], value))
          }
        />
      )}
      {grid.fields.map((field) => (
        <AnswerField
          key={field.id}
          field={field}
          answer={grid.answers[field.id]}
          category={grid.category ?? grid.picked?.category}
          onAnswer={grid.setAnswer}
        />
      ))}
    </>
  );

  return (
    <Screen
      closes
      title={t('tasting.note.title')}
      action={!locked && <WordButton icon="checkmark" label={t('common.save')} onPress={save} />}
      footer={
        form.formState.errors.values && <Notice kind="error" message={t('tasting.note.tooLong')} />
      }
    >
      <Notice
        message={restored ? t('tasting.note.restored') : undefined}
        action={{ label: t('common.discard.confirm'), onPress: discardDraft }}
      />
      {waiting && <StatusLine {...WAITING_LOOK} text={t('tasting.note.waiting')} />}
      {glass && <GlassCard glass={glass} onOpenDrink={(id) => navigate('Drink', { id })} />}
      {locked ? <ClosedNote note={locked} /> : fields}
      {saved && (
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('tasting.note.delete')}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
