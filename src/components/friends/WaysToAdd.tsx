import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { space } from '../../theme';
import { Tile, TileRow } from '../common';
import { InviteCard } from './InviteCard';

/** The head of the Friends tab: the user's own code, and the ways to take someone else's. */
export const WaysToAdd = memo(function WaysToAdd() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, displayName } = useAccount();
  return (
    <View style={styles.head}>
      <InviteCard target={{ kind: 'friend', id: account.friendCode }} title={displayName} />
      <TileRow>
        <Tile
          glyph="qrcode-scan"
          title={t('friends.scan.title')}
          onPress={() => navigation.navigate('Scan')}
        />
        <Tile
          glyph="keyboard-outline"
          title={t('friends.add.byCode')}
          onPress={() => navigation.navigate('AddFriend')}
        />
      </TileRow>
    </View>
  );
});

const styles = StyleSheet.create({
  head: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
});
