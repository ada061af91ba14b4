import { dateSchema, type MeetingType } from '@repo/contracts';
import { formatDuration, formatTimeZone, getDayStart, getLocalDate } from '@repo/time';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { QueryView } from '../../../ui/query-view';
import { ScrollContent } from '../../../ui/scroll-content';
import { SelectRow } from '../../../ui/select-row';
import { ModalScreen } from '../../../ui/stack-screen';
import { useNow } from '../../../ui/use-now';
import { useCurrentUser } from '../../auth/current-user';
import { openNewMeetingType } from '../../meeting-types/navigation';
import { useMeetingTypesQuery } from '../../meeting-types/queries';
import { DayStepper } from './day-stepper';
import { ExplanationList } from './explanation-list';

interface WhyClosedProps {
  initialMeetingTypeId?: string;
  initialDate?: string;
}

function WhyClosedContent({
  meetingTypes,
  initialMeetingTypeId,
  initialDate,
}: WhyClosedProps & { meetingTypes: MeetingType[] }): ReactNode {
  const { timeZone } = useCurrentUser();
  const today = getLocalDate(useNow(), timeZone);
  const [meetingTypeId, setMeetingTypeId] = useState(initialMeetingTypeId);
  const [date, setDate] = useState(v.is(dateSchema, initialDate) ? initialDate : today);
  const meetingType = meetingTypes.find(({ id }) => id === meetingTypeId) ?? meetingTypes[0];

  if (!meetingType)
    return (
      <EmptyState
        icon={Link}
        title="No times to explain yet"
        message="Create a one-on-one or group meeting type, then see here why each of its times is free or closed."
        action={{ label: 'Create meeting type', onPress: openNewMeetingType }}
      />
    );

  return (
    <>
      <Card>
        <SelectRow
          label="Meeting type"
          options={meetingTypes.map(({ id, name, durationMin }) => ({
            value: id,
            label: name,
            description: formatDuration(durationMin),
          }))}
          value={meetingType.id}
          onChange={setMeetingTypeId}
        />
        <ListRow title="Times in" value={formatTimeZone(getDayStart(date, timeZone), timeZone)} />
        <DayStepper date={date} minDate={today} onChange={setDate} />
      </Card>
      {!meetingType.active && (
        <Banner icon={TriangleAlert} message="This meeting type is off, so nobody can book any of its times." />
      )}
      <ExplanationList meetingType={meetingType} date={date} />
    </>
  );
}

export function WhyClosedScreen(props: WhyClosedProps): ReactNode {
  const query = useMeetingTypesQuery();
  return (
    <ModalScreen title="Why is a time closed?" closeLabel="Close">
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent>
            <WhyClosedContent meetingTypes={items.filter(({ kind }) => kind !== 'poll')} {...props} />
          </ScrollContent>
        )}
      </QueryView>
    </ModalScreen>
  );
}
