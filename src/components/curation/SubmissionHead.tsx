import { useTranslation } from 'react-i18next';
import type { Claim, Suggestion } from '../../../domain/curation/submissions';
import { useOpenRecord } from '../../hooks/catalogue/useOpenRecord';
import { useFormat } from '../../hooks/common/useFormat';
import { IconButton } from '../common';
import { Subject } from './Subject';

export function SubmissionHead({ filed }: { filed: Suggestion | Claim }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenRecord();
  const { targetId: id, targetName: name, createdAt } = filed;
  const type = filed.kind === 'claim' ? 'producer' : filed.targetType;
  const typeName = type === 'question' ? t('curation.flag.question') : t(`common.type.${type}`);
  return (
    <Subject
      {...{ type, id, name }}
      caption={`${typeName} · ${format.date(createdAt)}`}
      proposed={filed.kind === 'addition' ? filed.payload : undefined}
      action={
        id && type !== 'question' ? (
          <IconButton
            icon="chevron-forward"
            color="muted"
            label={t('curation.open', { name })}
            onPress={() => open({ type, id })}
          />
        ) : undefined
      }
    />
  );
}
