import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ruling } from '../../../hooks/curation/useModeration';
import { space } from '../../../theme';
import { Button } from '../../common';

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
    <View style={styles.row}>
      <Button
        compact
        variant="outline"
        label={reject}
        style={styles.button}
        onPress={() => onRule({ ...ruling, verdict: 'rejected', label: reject })}
      />
      <Button
        compact
        label={approve}
        disabled={!canApprove}
        style={styles.button}
        onPress={() =>
          onRule({ ...ruling, verdict: 'approved', label: approve, consequence, extraStep })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
