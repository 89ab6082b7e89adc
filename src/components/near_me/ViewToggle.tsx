import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Choices } from '../../../domain/near_me/choices';
import { Icon } from '../../platform/Icon';
import { colors, radius } from '../../theme';
import { Touchable } from '../common';

const VIEWS = ['list', 'map'] as const;

interface Props {
  value: Choices['view'];
  onChange(view: Choices['view']): void;
}

export function ViewToggle({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.toggle}>
      {VIEWS.map((view) => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          label={t(`nearMe.view.${view}`)}
          onPress={() => onChange(view)}
          style={[styles.option, view === value && styles.chosen]}
        >
          <Icon
            name={`${view}-outline`}
            size={22}
            color={view === value ? colors.white : colors.body}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.card },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  chosen: { backgroundColor: colors.primary, borderWidth: 3, borderColor: colors.card },
});
