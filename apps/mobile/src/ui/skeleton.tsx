import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Card } from './card';
import { Column, Row } from './layout';
import { SPACING, useTheme } from './theme';

export function SkeletonBlock({
  width,
  height = 12,
  radius = height / 2,
}: {
  width: DimensionValue;
  height?: number;
  radius?: number;
}): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}

const TITLE_WIDTHS = ['62%', '76%', '54%'] as const;

const LEADING_BLOCKS = {
  none: null,
  avatar: <SkeletonBlock width={40} height={40} />,
  bar: <SkeletonBlock width={4} height={40} />,
  time: (
    <>
      <SkeletonBlock width={44} />
      <SkeletonBlock width={4} height={40} />
    </>
  ),
};

interface ListSkeletonProps {
  leading?: keyof typeof LEADING_BLOCKS;
  /** The number of rows in each card. */
  rowCounts?: number[];
}

export function ListSkeleton({ leading = 'none', rowCounts = [3, 2] }: ListSkeletonProps): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="xl" style={{ paddingTop: SPACING.md }}>
      {rowCounts.map((rowCount, cardIndex) => (
        <Column key={cardIndex} gap="md">
          <SkeletonBlock width={130} />
          <Card>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <Row key={rowIndex} gap="md" style={{ height: 64, paddingHorizontal: SPACING.lg }}>
                {LEADING_BLOCKS[leading]}
                <Column gap="sm" isFlexible>
                  <SkeletonBlock width={TITLE_WIDTHS[rowIndex % TITLE_WIDTHS.length] ?? '60%'} />
                  <SkeletonBlock width="40%" height={10} />
                </Column>
              </Row>
            ))}
          </Card>
        </Column>
      ))}
    </Column>
  );
}
