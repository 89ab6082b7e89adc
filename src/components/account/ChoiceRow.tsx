import { useState, type ReactNode } from 'react';
import { ListRow, OptionSheet, type ListRowProps } from '../common';

interface Props<Key> extends Pick<ListRowProps, 'title' | 'icon'> {
  options: { key: Key; title: string; leading?: ReactNode }[];
  selected: Key;
  onSelect: (key: Key) => unknown;
}

/** A setting with its present value, which opens the other choices. */
export function ChoiceRow<Key extends string>({ icon, ...choice }: Props<Key>) {
  const [open, setOpen] = useState(false);
  const value = choice.options.find(({ key }) => key === choice.selected)?.title;
  return (
    <>
      <ListRow icon={icon} title={choice.title} value={value} onPress={() => setOpen(true)} />
      <OptionSheet {...choice} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
