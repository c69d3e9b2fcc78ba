import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Platform, View, type DimensionValue } from 'react-native';
import { useTexts } from '@/i18n';
import { CORNER, SPACE, useAppTheme } from '@/theme';

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  corner?: keyof typeof CORNER;
}

export function Bone({ width = '100%', height = 14, corner = 'tag' }: BoneProps) {
  const { colors } = useAppTheme();
  return <View style={{ width, height, borderRadius: CORNER[corner], backgroundColor: colors.border }} />;
}

/** Pulses the bones in it together, and is read out once as "Loading". */
export function Pulse({ children }: PropsWithChildren) {
  const { t } = useTexts();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, gap: SPACE.md }}
    >
      {children}
    </Animated.View>
  );
}
