import { endpoints, type Booking, type HistoryEntry } from '@repo/contracts';
import { formatCount } from '@repo/time';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../ui/banner';
import { Card, Section } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { useBookingMutation } from '../mutations';
import { describeDeliveries, describeHistoryEntry } from './history-labels';

const COLLAPSED_ENTRY_COUNT = 5;

type EmailDelivery = HistoryEntry['emails'][number];

function listFailedEmails({ emails }: HistoryEntry): EmailDelivery[] {
  return emails.filter(({ status }) => status === 'failed');
}

function FailedEmail({ bookingId, email }: { bookingId: string; email: EmailDelivery }): ReactNode {
  const resend = useBookingMutation(endpoints.resendBookingEmail, ['bookings']);
  const action = {
    label: 'Resend',
    isLoading: resend.isPending,
    onPress: () => resend.mutate({ params: { id: bookingId, emailId: email.id } }),
  };
  return <Banner tone="danger" icon={MailX} message={`Not delivered to ${email.recipientName}`} action={action} />;
}

/** For the top of the screen, because the history is usually out of view. */
export function FailedEmailsBanner({ booking }: { booking: Booking }): ReactNode {
  const failedCount = booking.history.flatMap(listFailedEmails).length;
  if (failedCount === 0) return null;
  const message = `${formatCount(failedCount, 'email')} didn’t arrive. Resend in History.`;
  return <Banner tone="danger" icon={MailX} message={message} />;
}

function HistoryRow({ bookingId, entry }: { bookingId: string; entry: HistoryEntry }): ReactNode {
  const { formatDateTime } = useViewerTimeFormatter();
  const details = [
    entry.fromStart && `Was ${formatDateTime(Date.parse(entry.fromStart))}`,
    describeDeliveries(entry.emails),
  ].filter(Boolean);
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md" style={styles.heading}>
        <Text size="small" weight="medium" style={styles.title}>
          {describeHistoryEntry(entry)}
        </Text>
        <Text size="small" color="textMuted" isTabular maxFontSizeMultiplier={1.3}>
          {formatDateTime(Date.parse(entry.at), 'dayMonth')}
        </Text>
      </Row>
      {details.length > 0 && (
        <Text size="small" color="textMuted">
          {details.join('\n')}
        </Text>
      )}
      {listFailedEmails(entry).map((email) => (
        <FailedEmail key={email.id} bookingId={bookingId} email={email} />
      ))}
    </Column>
  );
}

/** Latest first. An entry with a failed email is never collapsed. */
export function HistorySection({ booking: { id, history } }: { booking: Booking }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const entries = [...history]
    .reverse()
    .filter((entry, index) => showsAll || index < COLLAPSED_ENTRY_COUNT || listFailedEmails(entry).length > 0);
  return (
    <Section title="History">
      <Card>
        {entries.map((entry) => (
          <HistoryRow key={entry.id} bookingId={id} entry={entry} />
        ))}
        {entries.length < history.length && (
          <ListRow title="Show full history" color="accent" onPress={() => setShowsAll(true)} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  heading: { alignItems: 'flex-start' },
  title: { flex: 1 },
});
