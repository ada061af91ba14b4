import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { ListSkeleton } from '../../ui/skeleton';
import { TabScreen } from '../../ui/tab-screen';
import { useCurrentUser } from '../auth/current-user';
import { formatDisplayUrl, useCopyLink } from '../sharing/use-copy-link';
import { MeetingTypeCard } from './meeting-type-card';
import { openNewMeetingType } from './navigation';
import { useMeetingTypesQuery } from './queries';

function BookingPageCard(): ReactNode {
  const { displayName, profileUrl } = useCurrentUser();
  const copyLink = useCopyLink();
  return (
    <Card>
      <ListRow
        isEmphasized
        leading={<Avatar name={displayName} />}
        title="Your booking page"
        subtitle={formatDisplayUrl(profileUrl)}
        trailing={
          <IconButton
            variant="filled"
            icon={Copy}
            label="Copy link to your booking page"
            onPress={() => copyLink(profileUrl)}
          />
        }
      />
    </Card>
  );
}

export function MeetingTypesScreen(): ReactNode {
  const query = useMeetingTypesQuery();
  return (
    <TabScreen
      title="Meeting types"
      savedAt={query.dataUpdatedAt}
      actions={<IconButton icon={Plus} label="New meeting type" onPress={openNewMeetingType} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton leading="bar" rowCounts={[1, 3]} />}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refetch}>
            {items.length === 0 ? (
              <EmptyState
                icon={Link}
                title="No meeting types yet"
                message="A meeting type is a link that people use to book time with you."
                action={{ label: 'Create meeting type', onPress: openNewMeetingType }}
              />
            ) : (
              <>
                <BookingPageCard />
                <Section title="Yours">
                  {items.map((meetingType) => (
                    <MeetingTypeCard key={meetingType.id} meetingType={meetingType} />
                  ))}
                </Section>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </TabScreen>
  );
}
