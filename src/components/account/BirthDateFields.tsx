import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { datePartOrder, type TypedDate } from '../../../domain/account/birthDate';
import { useFormat } from '../../hooks/common/useFormat';
import { space } from '../../theme';
import { TextField } from '../common';

const DIGITS = { day: 2, month: 2, year: 4 };

export function BirthDateFields({
  value,
  onChange,
}: {
  value: TypedDate;
  onChange: (date: TypedDate) => void;
}) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const order = useMemo(() => datePartOrder(locale), [locale]);
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <View style={styles.row}>
      {order.map((part, index) => (
        <TextField
          key={part}
          ref={(input) => void (inputs.current[index] = input)}
          label={t(`account.age.${part}`)}
          value={value[part]}
          inputMode="numeric"
          // Browsers spell these hints differently.
          autoComplete={Platform.OS === 'web' ? 'off' : `birthdate-${part}`}
          maxLength={DIGITS[part]}
          selectTextOnFocus
          containerStyle={{ flex: DIGITS[part] + 3 }}
          onChangeText={(text) => {
            onChange({ ...value, [part]: text });
            if (text.length === DIGITS[part]) inputs.current[index + 1]?.focus();
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
});
