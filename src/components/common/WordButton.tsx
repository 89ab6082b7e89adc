import { useCramped, USUAL_PHONE } from '../../hooks/common/useCramped';
import type { IconName } from '../../platform/Icon';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

interface Props extends Pick<
  ButtonProps,
  'label' | 'spokenLabel' | 'onPress' | 'disabled' | 'variant'
> {
  icon: IconName;
}

/** A word that shares its line with other text. Where the line is too short for both, it is its icon. */
export function WordButton({ icon, variant = 'text', label, spokenLabel, ...button }: Props) {
  return useCramped(USUAL_PHONE) ? (
    <IconButton icon={icon} color="accent" label={spokenLabel ?? label} {...button} />
  ) : (
    <Button compact variant={variant} label={label} spokenLabel={spokenLabel} {...button} />
  );
}
