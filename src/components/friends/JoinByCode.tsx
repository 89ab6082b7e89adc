import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../common';
import { CodeField } from './CodeField';

/** The way into a room or a flight: type its code, or scan it. */
export function JoinByCode({
  onScan,
  ...field
}: ComponentProps<typeof CodeField> & { onScan: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="step">
        {t('learn.room.joinHint')}
      </Text>
      <CodeField {...field} />
      <Button
        variant="neutral"
        icon="scan-outline"
        label={t('friends.scan.title')}
        onPress={onScan}
      />
    </>
  );
}
