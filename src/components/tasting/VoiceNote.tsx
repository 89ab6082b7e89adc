import { useTranslation } from 'react-i18next';
import type { Suggestion } from '../../../domain/tasting/calls';
import type { GridField } from '../../../domain/tasting/grids';
import { fieldForWords } from '../../../domain/tasting/voice/suggestAnswers';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useVoiceNote } from '../../hooks/tasting/useVoiceNote';
import { openAppSettings } from '../../platform/permissions';
import { Button, ButtonRow, Card, Notice, Section, Text, type ButtonProps } from '../common';
import { AnswerView, AromaTags } from './AnswerView';

interface Props {
  fields: GridField[];
  onKeep: (suggestion: Suggestion) => void;
}

export function VoiceNote({ fields, onKeep }: Props) {
  const { t } = useTranslation();
  const voice = useVoiceNote(fields);
  const undecided = voice.suggestions.flatMap((suggestion) => {
    const field = fields.find(({ id }) => id === suggestion.fieldId);
    return field ? [{ suggestion, name: field.label }] : [];
  });

  // Speech joins the draft only once it is kept.
  useDiscardGuard(voice.transcript !== '' || undecided.length > 0);

  const unsent = voice.transcript !== '' && !voice.busy;
  const textField = unsent ? fieldForWords(fields) : undefined;
  const keepWords = textField && {
    label: t('tasting.voice.keep'),
    onPress() {
      onKeep({ fieldId: textField.id, value: voice.transcript });
      voice.forgetWords();
    },
  };

  let button: ButtonProps = { icon: 'mic', label: t('tasting.voice.start'), onPress: voice.start };
  if (voice.listening)
    button = { icon: 'stop', label: t('tasting.voice.stop'), onPress: voice.stop };
  else if (unsent) button = { icon: 'refresh', label: t('common.retry'), onPress: voice.resend };

  return (
    <>
      <Button
        {...button}
        variant={voice.listening ? 'primary' : 'outline'}
        busy={voice.busy && !voice.listening}
      />
      {(voice.listening || voice.transcript !== '') && (
        <Card>
          {voice.aromas.length > 0 && <AromaTags ids={voice.aromas} />}
          <Text variant="secondary" selectable>
            {voice.transcript || t('tasting.voice.listening')}
          </Text>
        </Card>
      )}
      <Notice kind="error" message={voice.error} action={keepWords} />
      <Notice
        message={voice.problem && t(`tasting.voice.${voice.problem}`)}
        action={
          voice.problem === 'denied'
            ? { label: t('common.openSettings'), onPress: openAppSettings }
            : undefined
        }
      />
      {undecided.length > 0 && (
        <Section title={t('tasting.voice.suggestions')}>
          {undecided.map(({ suggestion, name }, index) => (
            <Card key={`${suggestion.fieldId} ${index}`}>
              <AnswerView label={name} answer={suggestion.value} />
              <ButtonRow>
                <Button
                  compact
                  variant="neutral"
                  label={t('tasting.voice.drop')}
                  spokenLabel={t('tasting.voice.dropOne', { name })}
                  onPress={() => voice.settle(suggestion)}
                />
                <Button
                  compact
                  label={t('tasting.voice.keep')}
                  spokenLabel={t('tasting.voice.keepOne', { name })}
                  onPress={() => {
                    onKeep(suggestion);
                    voice.settle(suggestion);
                  }}
                />
              </ButtonRow>
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
