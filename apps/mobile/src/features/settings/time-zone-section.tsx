import { formatTimeZone } from '@repo/time';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../device/device-services';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { TimeZoneRow } from '../../ui/time-zone-row';
import { useNow } from '../../ui/use-now';
import { useCurrentUser } from '../auth/current-user';
import { useUpdateProfileMutation } from './queries';
import { suggestTimeZone } from './suggest-time-zone';

export function TimeZoneSection(): ReactNode {
  const user = useCurrentUser();
  const now = useNow();
  const { mutate, isPending, variables } = useUpdateProfileMutation();
  const shownTimeZone = (isPending && variables.body.timeZone) || user.timeZone;
  const suggestion = suggestTimeZone(now, shownTimeZone, useDeviceServices().getLocale().timeZone);

  function saveTimeZone(timeZone: string): void {
    mutate({ body: { timeZone } });
  }

  return (
    <Section title="Display" footer="This only changes how times are shown. Your hours and bookings don’t move.">
      <Card>
        <TimeZoneRow value={shownTimeZone} onChange={saveTimeZone} />
        {suggestion && (
          <ListRow
            icon={LocateFixed}
            color="accent"
            title="Use this phone’s time zone"
            subtitle={formatTimeZone(now, suggestion)}
            onPress={() => saveTimeZone(suggestion)}
          />
        )}
      </Card>
    </Section>
  );
}
