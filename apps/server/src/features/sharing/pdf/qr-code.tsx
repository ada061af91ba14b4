/** @jsxImportSource react */
import { Path, Svg } from '@react-pdf/renderer';
import { LIGHT_COLORS } from '@repo/design-tokens';
import type { ReactElement } from 'react';
import { encode } from 'uqr';

/** Draws no quiet zone, so the parent must leave white space around it. */
export function QrCode({ text, size }: { text: string; size: number }): ReactElement {
  const { data: matrix, size: moduleCount } = encode(text, { ecc: 'M', border: 0 });
  const squares = matrix.flatMap((row, y) => row.flatMap((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : [])));
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Path d={squares.join('')} fill={LIGHT_COLORS.text} />
    </Svg>
  );
}
