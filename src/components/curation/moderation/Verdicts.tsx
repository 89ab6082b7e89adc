import { useTranslation } from 'react-i18next';
import type { Ruling } from '../../../hooks/curation/useModeration';
import { Button, ButtonRow } from '../../common';

export interface CaseProps<Case> {
  filed: Case;
  onRule: (ruling: Ruling) => void;
}

interface Props extends Omit<Ruling, 'verdict' | 'label'> {
  approveLabel?: string;
  /** False until the present value is on show. */
  canApprove?: boolean;
  onRule: (ruling: Ruling) => void;
}

export function Verdicts({
  approveLabel,
  canApprove = true,
  onRule,
  consequence,
  extraStep,
  ...ruling
}: Props) {
  const { t } = useTranslation();
  const reject = t('curation.moderation.reject');
  const approve = approveLabel ?? t('curation.moderation.approve');
  return (
    <ButtonRow>
      <Button
        compact
        variant="outline"
        label={reject}
        onPress={() => onRule({ ...ruling, verdict: 'rejected', label: reject })}
      />
      <Button
        compact
        label={approve}
        disabled={!canApprove}
        onPress={() =>
          onRule({ ...ruling, verdict: 'approved', label: approve, consequence, extraStep })
        }
      />
    </ButtonRow>
  );
}
