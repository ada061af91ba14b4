import { formatPublicLocation, type LocationKind } from '@repo/contracts';
import { formatDuration, formatTimeZone } from '@repo/time';
import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Avatar } from '../../pages/avatar';
import { Icon, type IconName } from '../../pages/icon';
import type { Visitor } from '../../pages/visitor';
import type { MeetingTypeDocument } from './collections';

export const LOCATION_ICONS: Record<LocationKind, IconName> = {
  video: 'video',
  phone: 'phone',
  in_person: 'mapPin',
  custom: 'info',
};

export function Fact({ icon, children }: PropsWithChildren<{ icon: IconName }>): JSX.Element {
  return (
    <div class="fact">
      <Icon name={icon} />
      <span>{children}</span>
    </div>
  );
}

export function TimeFacts({ visitor, start, end }: { visitor: Visitor; start: number; end: number }): JSX.Element {
  return (
    <>
      <Fact icon="calendar">
        <strong>
          {visitor.formatDay(start, 'long')}
          <br />
          {visitor.formatTimeRange(start, end)}
        </strong>
      </Fact>
      <Fact icon="globe">{formatTimeZone(start, visitor.timeZone)}</Fact>
    </>
  );
}

interface MeetingSummaryProps {
  profile: { name: string };
  meetingType: Pick<MeetingTypeDocument, 'name' | 'description' | 'durationMin' | 'location'>;
  /** Set for a team type. */
  hostNames?: string;
}

/** The first column of a `.panel`. `children` are further facts. */
export function MeetingSummary({
  profile,
  meetingType,
  hostNames,
  children,
}: PropsWithChildren<MeetingSummaryProps>): JSX.Element {
  const { name, description, durationMin, location } = meetingType;
  return (
    <div class="summary">
      <header>
        <Avatar name={profile.name} />
        <div>
          <p class="muted host">{profile.name}</p>
          <h1>{name}</h1>
        </div>
      </header>
      {description && <p class="muted description">{description}</p>}
      <div class="facts">
        {hostNames && <Fact icon="users">With {hostNames}</Fact>}
        <Fact icon="clock">{formatDuration(durationMin)}</Fact>
        <Fact icon={LOCATION_ICONS[location.kind]}>{formatPublicLocation(location)}</Fact>
        {children}
      </div>
    </div>
  );
}
