import type { StatusText } from '../../i18n/hoursText';
import { Text } from '../common';

export function StatusLine({ status }: { status: StatusText }) {
  const { label, detail, tone } = status;
  return (
    <Text variant="secondary" numberOfLines={tone === 'muted' ? 2 : undefined}>
      <Text variant={tone === 'muted' ? 'secondary' : 'label'} color={tone}>
        {label}
      </Text>
      {detail && ` · ${detail}`}
    </Text>
  );
}
