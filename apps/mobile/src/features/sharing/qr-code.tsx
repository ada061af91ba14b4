import { LIGHT_COLORS } from '@repo/design-tokens';
import { useMemo, type ReactNode, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** The margin that ISO/IEC 18004 requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** 10 cm at 300 dpi. */
const MIN_PNG_SIZE_PX = 1200;

/** Resolves to the base64 PNG of a mounted `QrCode`. */
export function exportPng(svg: Svg | null): Promise<string> {
  return new Promise((resolve, reject) => {
    if (!svg) throw new Error('exportPng requires a mounted svg');
    svg.toDataURL((base64) => (base64 ? resolve(base64) : reject(new Error('toDataURL returned no image'))));
  });
}

/**
 * Dark on white in both themes. The SVG is laid out at `MIN_PNG_SIZE_PX` or more, and is scaled to `size` by a transform,
 * because on iOS `toDataURL` exports a view at its layout size, whatever size is requested.
 */
export function QrCode({ text, size, ref }: { text: string; size: number; ref: Ref<Svg> }): ReactNode {
  const { moduleCount, path } = useMemo(() => {
    const { data: matrix } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
    const squares = matrix.flatMap((row, y) => row.flatMap((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : [])));
    return { moduleCount: matrix.length, path: squares.join('') };
  }, [text]);
  // A whole number of pixels per module keeps the edges sharp.
  const drawingSize = (Math.ceil(MIN_PNG_SIZE_PX / moduleCount) * moduleCount) / PixelRatio.get();

  return (
    <View accessible role="img" aria-label="QR code of the link" style={[styles.frame, { width: size, height: size }]}>
      <View style={{ width: drawingSize, height: drawingSize, transform: [{ scale: size / drawingSize }] }}>
        <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
          <Rect width={moduleCount} height={moduleCount} fill={LIGHT_COLORS.surface} />
          <Path d={path} fill={LIGHT_COLORS.text} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: 24 },
});
