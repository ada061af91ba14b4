import type { Booking } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDeviceServices } from '../../../device/device-services';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useViewerTimeFormatter } from '../../auth/current-user';

/** The widths of "00:00" and "00:00 am" in tabular figures. */
const WIDTH_24_HOUR = 44;
const WIDTH_12_HOUR = 68;
const MAX_FONT_SCALE = 1.4;

/** The start above the end. The width is fixed, so that rows align whatever their times are. */
export function BookingTimes({ booking: { start, end } }: { booking: Booking }): ReactNode {
  const { formatTime } = useViewerTimeFormatter();
  const { uses24HourClock } = useDeviceServices().getLocale();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Column style={{ width: (uses24HourClock ? WIDTH_24_HOUR : WIDTH_12_HOUR) * fontScale, gap: 2 }}>
      <Text size="small" weight="semibold" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatTime(Date.parse(start))}
      </Text>
      <Text size="small" color="textMuted" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatTime(Date.parse(end))}
      </Text>
    </Column>
  );
}
