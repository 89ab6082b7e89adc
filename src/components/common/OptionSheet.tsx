import { Icon } from '../../platform/Icon';
import { colors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface Props<Key> extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  options: readonly ({ key: Key } & Pick<
    ListRowProps,
    'title' | 'subtitle' | 'icon' | 'leading' | 'danger'
  >)[];
  /** Given, the sheet is a choice with a tick. Otherwise it is a menu. */
  selected?: Key;
  onSelect: (key: Key) => unknown;
}

export function OptionSheet<Key extends string | number>({
  options,
  selected,
  onSelect,
  ...sheet
}: Props<Key>) {
  const isChoice = selected !== undefined;
  return (
    <Sheet {...sheet} layout="flush">
      {options.map(({ key, ...row }) => (
        <OptionRow
          key={key}
          {...row}
          checked={isChoice ? key === selected : undefined}
          onPress={() => {
            sheet.onClose();
            onSelect(key);
          }}
        />
      ))}
    </Sheet>
  );
}

/** With `checked`, one choice among several; without, a menu item. */
export function OptionRow(row: Omit<ListRowProps, 'role' | 'trailing'>) {
  return (
    <ListRow
      {...row}
      role={row.checked === undefined ? 'button' : 'radio'}
      trailing={row.checked ? <Icon name="checkmark" size={22} color={colors.accent} /> : null}
    />
  );
}
