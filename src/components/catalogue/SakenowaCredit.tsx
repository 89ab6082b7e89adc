import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mayBeFromSakenowa } from '../../../domain/catalogue/pages/provenance';
import { sourceById } from '../../../domain/catalogue/sources';
import type { Summary } from '../../../domain/catalogue/tables';
import { useContactActions } from '../../hooks/catalogue/useContactActions';
import { colors, space } from '../../theme';
import { Text, Touchable } from '../common';

interface Props {
  shown: readonly Summary[];
  /** As a bar under a list that runs to the screen's edges. */
  underList?: boolean;
}

/** The credit and link that Sakenowa's terms ask for, if any of the records may be theirs. */
export function SakenowaCredit({ shown, underList }: Props) {
  const { t } = useTranslation();
  const { open } = useContactActions();
  if (!shown.some(mayBeFromSakenowa)) return null;

  const credit = t('catalogue.source.sakenowa');
  return (
    <Touchable
      role="link"
      label={credit}
      onPress={() => open(sourceById('sakenowa')!.url!)}
      style={[styles.link, underList && styles.bar]}
    >
      <Text
        variant={underList ? 'caption' : 'secondary'}
        color="accent"
        maxFontSizeMultiplier={1.3}
      >
        {credit}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  bar: { paddingHorizontal: space.xl, borderTopWidth: 1, borderTopColor: colors.divider },
});
