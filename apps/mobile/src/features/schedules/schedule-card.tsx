import type { Schedule } from '@repo/contracts';
import { formatCount, formatTimeZone, getLocalDate } from '@repo/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../device/device-services';
import { useTimeFormatter } from '../../device/use-time-formatter';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useNow } from '../../ui/use-now';
import { groupOverrides } from './date-overrides';
import { openSchedule } from './navigation';
import { useHolidaysQuery } from './queries';
import { formatHours, formatUsage, summarizeWeek } from './schedule-labels';
import { WeekChart } from './week-chart';

function HolidayBadge({ countryCode }: { countryCode: string }): ReactNode {
  const hasMissingYears = Boolean(useHolidaysQuery(countryCode).data?.missingYears.length);
  return hasMissingYears ? <Badge tone="warning" label="Holidays not applied" /> : <Badge label="Closed on holidays" />;
}

export function ScheduleCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { id, name, isGlobal, timeZone, weekly, overrides, holidayCountry } = schedule;
  const { firstWeekday } = useDeviceServices().getLocale();
  const formatter = useTimeFormatter();
  const now = useNow();
  const today = getLocalDate(now, timeZone);
  const overrideCount = groupOverrides(overrides).filter(({ endDate }) => endDate >= today).length;
  const subtitle = `${formatTimeZone(now, timeZone)} · ${formatUsage(schedule)}`;
  const summaryLines = summarizeWeek(weekly, firstWeekday, formatter).map(({ label, ranges }) => ({
    label,
    hours: ranges.map((range) => formatHours(range, formatter)).join('\n'),
  }));

  return (
    <Touchable
      aria-label={[name, subtitle, ...summaryLines.map(({ label, hours }) => `${label} ${hours}`)].join(', ')}
      onPress={() => openSchedule(id)}
    >
      <Card isPadded>
        <Row gap="sm">
          <Column isFlexible>
            <Text weight="semibold">{name}</Text>
            <Text size="small" color="textMuted">
              {subtitle}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} />
        </Row>
        {isGlobal && <WeekChart weekly={weekly} />}
        <Column gap="xs">
          {summaryLines.map(({ label, hours }) => (
            <Row key={label} gap="md" style={{ alignItems: 'flex-start' }}>
              <Text size="small" weight="medium">
                {label}
              </Text>
              <Text size="small" color="textMuted" isTabular style={{ flex: 1, textAlign: 'right' }}>
                {hours}
              </Text>
            </Row>
          ))}
          {summaryLines.length === 0 && (
            <Text size="small" color="textMuted">
              No weekly hours. Only date overrides can be booked.
            </Text>
          )}
        </Column>
        {(overrideCount > 0 || holidayCountry) && (
          <Row gap="sm" isWrapping>
            {overrideCount > 0 && <Badge label={formatCount(overrideCount, 'date override')} />}
            {holidayCountry && <HolidayBadge countryCode={holidayCountry} />}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}
