import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../platform/Icon';
import { QrCamera } from '../../platform/scanner/QrCamera';
import type { QrCameraProps } from '../../platform/scanner/types';
import { colors, radius, space } from '../../theme';
import { Touchable } from '../common';

interface Props extends Omit<QrCameraProps, 'torch'> {
  /** Laid over the top of the picture. */
  children?: ReactNode;
}

/** The camera, with a frame to aim by and a torch where the phone has one. */
export function Viewfinder({ onReady, children, ...camera }: Props) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * 0.42;
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);

  return (
    <View style={[styles.stage, { height }]}>
      <QrCamera
        {...camera}
        torch={torch}
        onReady={(started) => {
          setHasTorch(started.hasTorch);
          onReady(started);
        }}
      />
      <View style={styles.frame} />
      <View style={styles.overlay}>{children}</View>
      {hasTorch && (
        <Touchable
          role="switch"
          aria-checked={torch}
          label={t('friends.scan.torch')}
          onPress={() => setTorch(!torch)}
          style={[styles.torch, torch && styles.lit]}
        >
          <Icon name="flashlight" size={22} color={torch ? colors.onLight : colors.white} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  frame: {
    height: '70%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  overlay: { position: 'absolute', top: space.md, start: space.xl, end: space.xl },
  torch: {
    position: 'absolute',
    end: space.md,
    bottom: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  lit: { backgroundColor: colors.white },
});
