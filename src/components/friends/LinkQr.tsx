import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { LinkTarget } from '../../../domain/links';
import { linkTo } from '../../navigation/linkRoutes';
import { colors } from '../../theme';

// Readers need a margin of four modules, and the shortest link is 25 modules wide.
const MARGIN = 4 / 25;

/** Black on white whatever the theme. `size` includes the margin. */
export function LinkQr({ target, size }: { target: LinkTarget; size: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('friends.code.qr')}
      style={{ width: size, height: size }}
    >
      <QRCode
        value={linkTo(target)}
        size={size}
        quietZone={size * MARGIN}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}
