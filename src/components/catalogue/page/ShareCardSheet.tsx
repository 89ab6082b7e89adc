import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Summary } from '../../../../domain/catalogue/tables';
import { useShareCard } from '../../../hooks/catalogue/useShareCard';
import { radius } from '../../../theme';
import { Button, ButtonRow, Notice, Sheet } from '../../common';
import { ShareCard } from './ShareCard';

interface Props {
  visible: boolean;
  summary: Summary;
  onClose: () => void;
}

export function ShareCardSheet({ visible, summary, onClose }: Props) {
  const { t } = useTranslation();
  const card = useRef<View>(null);
  const { share, copyLink } = useShareCard(summary, card);

  const buttons = (
    <>
      <Notice kind="error" message={share.error} />
      <ButtonRow>
        <Button
          variant="neutral"
          label={t('catalogue.share.copyLink')}
          // The toast would be hidden under the sheet.
          onPress={() => copyLink().then(onClose)}
        />
        <Button
          icon="share-outline"
          label={t('common.share')}
          busy={share.busy}
          onPress={share.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet visible={visible} title={t('catalogue.share.title')} onClose={onClose} footer={buttons}>
      <View style={styles.frame}>
        <ShareCard ref={card} summary={summary} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Rounded outside the card, so that the picture has no transparent corners.
  frame: { borderRadius: radius.sheet, overflow: 'hidden' },
});
