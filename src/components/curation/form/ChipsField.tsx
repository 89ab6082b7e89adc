import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow, FieldError, Text } from '../../common';

/** Chips with a field's label above and its error below. */
export function ChipsField({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}) {
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" color="body">
        {label}
      </Text>
      <ChipRow>{children}</ChipRow>
      <FieldError message={error} />
    </View>
  );
}
