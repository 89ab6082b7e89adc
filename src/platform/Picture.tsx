import { Image, type ImageProps } from 'expo-image';

interface Props extends Pick<ImageProps, 'source' | 'style' | 'contentFit' | 'onError'> {
  /** What a screen reader says. Without it the picture is decoration. */
  label?: string;
}

export function Picture({ label, ...image }: Props) {
  return <Image {...image} accessible={label !== undefined} accessibilityLabel={label ?? ''} />;
}
