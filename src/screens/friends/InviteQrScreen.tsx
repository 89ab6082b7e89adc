import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { QrPoster } from '../../components/friends/QrPoster';
import type { ScreenProps } from '../../navigation/types';

/** A room's or a flight's QR. */
export function InviteQrScreen({ route }: ScreenProps<'InviteQr'>) {
  const { t } = useTranslation();
  const { title, ...target } = route.params;
  return (
    <Screen layout="flush" title={t('friends.code.qr')}>
      <QrPoster target={target} title={title} />
    </Screen>
  );
}
