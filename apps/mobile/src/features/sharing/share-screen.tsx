import type { MeetingType } from '@repo/contracts';
import { addDays, getLocalDate } from '@repo/time';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { Card } from '../../ui/card';
import type { DateRange } from '../../ui/date-range-calendar';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { SelectRow } from '../../ui/select-row';
import { ModalScreen } from '../../ui/stack-screen';
import { TimeZoneRow } from '../../ui/time-zone-row';
import { useNow } from '../../ui/use-now';
import { useCurrentUser } from '../auth/current-user';
import { useMeetingTypesQuery } from '../meeting-types/queries';
import { DateRangeRow } from './date-range-row';
import { isShareable, useSharePreviewQuery } from './queries';
import { ShareActions } from './share-actions';
import { SlotPreview } from './slot-preview';

const DEFAULT_DAY_COUNT = 14;
const HEADER = { title: 'Share slots', closeLabel: 'Close' };

interface ShareEditorProps {
  meetingTypes: MeetingType[];
  meetingType: MeetingType;
  onChangeMeetingType: (meetingTypeId: string) => void;
}

function ShareEditor({ meetingTypes, meetingType, onChangeMeetingType }: ShareEditorProps): ReactNode {
  const [timeZone, setTimeZone] = useState(useCurrentUser().timeZone);
  const [chosenRange, setChosenRange] = useState<DateRange>();
  const today = getLocalDate(useNow(), timeZone);
  const range = chosenRange ?? { startDate: today, endDate: addDays(today, DEFAULT_DAY_COUNT - 1) };
  const selection = meetingType.poll
    ? { timeZone }
    : { rangeStart: range.startDate, rangeEnd: range.endDate, timeZone };
  const query = useSharePreviewQuery(meetingType, selection);
  const hasSlots = isShareable(meetingType) && Boolean(query.data?.slots.length);

  return (
    <ModalScreen
      {...HEADER}
      savedAt={query.dataUpdatedAt}
      bottomBar={<ShareActions meetingType={meetingType} selection={selection} disabled={!hasSlots} />}
    >
      <SlotPreview meetingType={meetingType} selection={selection} query={query}>
        <Card>
          <SelectRow
            label="Meeting type"
            options={meetingTypes.map(({ id, name, hosts }) => ({
              value: id,
              label: name,
              description: hosts.map(({ displayName }) => displayName).join(', '),
            }))}
            value={meetingType.id}
            onChange={onChangeMeetingType}
          />
          {!meetingType.poll && <DateRangeRow value={range} today={today} onChange={setChosenRange} />}
          <TimeZoneRow label="Show times in" value={timeZone} onChange={setTimeZone} />
        </Card>
      </SlotPreview>
    </ModalScreen>
  );
}

/** Without `meetingTypeId`, the first shareable meeting type is selected. */
export function ShareScreen({ meetingTypeId }: { meetingTypeId?: string }): ReactNode {
  const query = useMeetingTypesQuery();
  const [selectedId, setSelectedId] = useState(meetingTypeId);
  const meetingTypes = query.data?.items.filter((item) => isShareable(item) || item.id === selectedId) ?? [];
  const meetingType = selectedId ? meetingTypes.find(({ id }) => id === selectedId) : meetingTypes[0];

  if (meetingType)
    return <ShareEditor meetingTypes={meetingTypes} meetingType={meetingType} onChangeMeetingType={setSelectedId} />;
  return (
    <ModalScreen {...HEADER}>
      {/* A cached list may predate the requested meeting type, so it counts only after the refetch. */}
      <QueryView query={{ ...query, data: query.isFetching ? undefined : query.data }}>
        {() => (
          <EmptyState
            icon={Link}
            title="Nothing to share"
            message={
              selectedId
                ? 'This meeting type was deleted, or you no longer have access.'
                : 'Create a meeting type, then share its free slots.'
            }
            action={{
              label: 'Create meeting type',
              onPress: () => runIfOnline(() => router.replace('/meeting-types/new')),
            }}
          />
        )}
      </QueryView>
    </ModalScreen>
  );
}
