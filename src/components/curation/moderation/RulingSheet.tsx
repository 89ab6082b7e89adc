import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH } from '../../../../domain/curation/submissions';
import type { useRuling } from '../../../hooks/curation/useModeration';
import { Button, Notice, Sheet, Text, TextField, ToggleRow } from '../../common';

export function RulingSheet({
  ruling,
  close,
  confirm,
  reply,
  setReply,
  withExtraStep,
  setWithExtraStep,
}: ReturnType<typeof useRuling>) {
  const { t } = useTranslation();
  if (!ruling) return null;
  const { about, subject, label, verdict, consequence, extraStep } = ruling;
  return (
    <Sheet
      visible
      title={subject}
      onClose={close}
      footer={
        <Button
          variant={verdict === 'rejected' || withExtraStep ? 'danger' : 'primary'}
          label={label}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      }
    >
      {consequence ? <Text>{consequence}</Text> : null}
      {extraStep ? (
        <ToggleRow inset title={extraStep} value={withExtraStep} onChange={setWithExtraStep} />
      ) : null}
      {about.kind !== 'report' && (
        <TextField
          multiline
          label={t('curation.moderation.reply')}
          value={reply}
          onChangeText={setReply}
          maxLength={MAX_COMMENT_LENGTH}
        />
      )}
      <Notice kind="error" message={confirm.error} />
    </Sheet>
  );
}
