import { formatPublicLocation } from '@repo/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { MessagePage } from '../../../pages/message-page';
import type { Visitor } from '../../../pages/visitor';
import type { Profile } from '../../auth/profiles';
import { Fact, LOCATION_ICONS, TimeFacts } from '../../meeting-types/meeting-summary';
import type { BookingDocument } from '../collections';

interface ConfirmationPageProps {
  booking: BookingDocument;
  profile: Profile;
  visitor: Visitor;
  email: string;
}

/** A typed email address is no identity, so the video link and the manage link travel only by email. */
export function ConfirmationPage({ booking, profile, visitor, email }: ConfirmationPageProps): JSX.Element {
  return (
    <MessagePage
      icon="check"
      title="You’re booked"
      message={`A calendar invitation with all the details is on its way to ${email}.`}
    >
      <div class="facts receipt">
        <strong>
          {booking.meetingTypeName} with {profile.name}
        </strong>
        <TimeFacts visitor={visitor} start={booking.start.getTime()} end={booking.end.getTime()} />
        <Fact icon={LOCATION_ICONS[booking.location.kind]}>{formatPublicLocation(booking.location)}</Fact>
      </div>
    </MessagePage>
  );
}
