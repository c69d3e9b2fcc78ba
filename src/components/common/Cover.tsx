import type { PropsWithChildren } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { overHttps } from '@/services/webPages';
import { CORNER, HERO_HEIGHT, SPACE, useIsCramped } from '@/theme';
import { COVER_SHADE } from '@/theme/coverColors';
import { CoverArt, type CoverArtProps } from './cover/CoverArt';

export type CoverShape = 'thumb' | 'card' | 'hero';

interface CoverProps extends CoverArtProps {
  shape: CoverShape;
  /** The editor's picture. The drawing shows until it arrives, and if it never does. */
  imageUrl?: string | null;
}

/** Children are laid over it at the top left, and are written in `onInk`. */
export function Cover({ shape, imageUrl, children, ...art }: PropsWithChildren<CoverProps>) {
  // Large text reaches the drawing's sun.
  const isCramped = useIsCramped();
  return (
    <View style={[styles.cover, styles[shape]]}>
      <CoverArt {...art} />
      {!!imageUrl && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image key={imageUrl} source={{ uri: overHttps(imageUrl) }} style={StyleSheet.absoluteFill} />
        </View>
      )}
      {!!children && (!!imageUrl || isCramped) && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
      {!!children && <View>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  thumb: { width: 72, height: 72, borderRadius: CORNER.thumb },
  card: { minHeight: 108, padding: SPACE.md },
  hero: { minHeight: HERO_HEIGHT, padding: SPACE.xl, borderRadius: CORNER.hero },
  shade: { backgroundColor: COVER_SHADE },
});
