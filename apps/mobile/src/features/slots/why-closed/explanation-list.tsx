import type { MeetingType } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Card, Section } from '../../../ui/card';
import { Icon, type IconComponent } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { QueryView } from '../../../ui/query-view';
import { ListSkeleton } from '../../../ui/skeleton';
import { useNow } from '../../../ui/use-now';
import { useViewerTimeFormatter } from '../../auth/current-user';
import {
  describeReason,
  foldExplanations,
  formatStarts,
  type ExplanationRun,
  type RunReason,
} from './explanation-runs';
import { useSlotExplanationsQuery } from './queries';

const REASON_ICONS: Record<RunReason, IconComponent> = {
  free: CircleCheck,
  outside_hours: Moon,
  override: CalendarOff,
  holiday: Flag,
  past: Clock,
  notice: Hourglass,
  horizon: CalendarRange,
  booking: CalendarCheck,
  buffer: Timer,
  calendar: CalendarSync,
  teammate_unavailable: Users,
};

function RunRow({ run, meetingType }: { run: ExplanationRun; meetingType: MeetingType }): ReactNode {
  const { reason, bookingId, starts } = run;
  const formatter = useViewerTimeFormatter();
  return (
    <ListRow
      isEmphasized
      leading={<Icon icon={REASON_ICONS[reason]} color={reason === 'free' ? 'accent' : 'textMuted'} />}
      title={formatStarts(starts, formatter)}
      subtitle={describeReason(reason, meetingType)}
      onPress={bookingId ? () => router.push(`/bookings/${bookingId}`) : undefined}
    />
  );
}

export function ExplanationList({ meetingType, date }: { meetingType: MeetingType; date: string }): ReactNode {
  const query = useSlotExplanationsQuery(meetingType.id, date, useViewerTimeFormatter().timeZone);
  const now = useNow();
  return (
    <QueryView query={query} isInline skeleton={<ListSkeleton rowCounts={[4]} />}>
      {({ items }) => (
        <Section
          title="Start times"
          trailing={formatCount(items.filter(({ reason }) => reason === 'free').length, 'free slot')}
          footer="A time is free only when the whole meeting fits."
        >
          <Card>
            {foldExplanations(items, now).map((run) => (
              <RunRow key={run.starts[0]} run={run} meetingType={meetingType} />
            ))}
          </Card>
        </Section>
      )}
    </QueryView>
  );
}
