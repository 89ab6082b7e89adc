import { useTranslation } from 'react-i18next';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { SAVE_KINDS_OF, type SaveKind } from '../../../domain/tasting/saves';
import { useAction } from '../../hooks/common/useAction';
import { useSaves } from '../../hooks/tasting/useSaves';
import { Chip } from '../common';

export const SAVE_ICONS = { liked: 'heart', tasted: 'wine', visited: 'flag' } as const;

interface Props {
  type: RecordType;
  id: string;
}

/** Chips, for the page's own row of them. */
export function SaveButtons(record: Props) {
  return SAVE_KINDS_OF[record.type].map((kind) => (
    <SaveButton key={kind} kind={kind} {...record} />
  ));
}

function SaveButton({ type, id, kind }: Props & { kind: SaveKind }) {
  const { t } = useTranslation();
  const { has, toggle } = useSaves();
  const change = useAction(() => toggle(type, id, kind));
  const selected = has(type, id, kind);
  return (
    <Chip
      label={t(`tasting.saves.${kind === 'liked' ? 'save' : kind}`)}
      icon={selected ? SAVE_ICONS[kind] : `${SAVE_ICONS[kind]}-outline`}
      selected={selected}
      onPress={change.run}
    />
  );
}
