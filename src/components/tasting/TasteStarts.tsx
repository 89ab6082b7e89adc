import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip, ChipRow, Tile, TileRow } from '../common';

/** The ways into tasting, above the lists on the Taste tab. */
export function TasteStarts() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View style={styles.starts}>
      <TileRow>
        <Tile
          glyph="notebook-edit-outline"
          title={t('tasting.home.startNote')}
          onPress={() => navigate('NoteEditor')}
        />
        <Tile
          glyph="glass-flute"
          title={t('tasting.home.startFlight')}
          onPress={() => navigate('FlightSetup')}
        />
      </TileRow>
      <ChipRow>
        <Chip label={t('tasting.saves.title')} icon="heart" onPress={() => navigate('Saved')} />
        <Chip label={t('tasting.flight.join')} onPress={() => navigate('JoinFlight')} />
        <Chip label={t('tasting.grids.title')} onPress={() => navigate('Grids')} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  starts: { padding: space.xl, paddingBottom: space.xs, gap: space.sm },
});
