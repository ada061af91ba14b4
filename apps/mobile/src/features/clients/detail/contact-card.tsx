import type { ClientSummary } from '@repo/contracts';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { openClientEditor } from '../navigation';
import { formatPhoneNumber } from '../phone-numbers';
import { useOpenContactUrl } from '../use-open-contact-url';

function DetailRow({ label, value, children }: PropsWithChildren<{ label: string; value: string }>): ReactNode {
  return (
    <Row gap="md" style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
      <Column isFlexible>
        <Text size="caption" color="textMuted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Column>
      {children}
    </Row>
  );
}

export function ContactCard({ client, notes }: { client: ClientSummary; notes?: string }): ReactNode {
  const { id, name, email, phoneE164 } = client;
  const { callPhone } = useOpenContactUrl();
  const addRowProps = { icon: Plus, color: 'accent', onPress: () => openClientEditor(id) } as const;
  return (
    <Card>
      {email ? <DetailRow label="Email" value={email} /> : <ListRow title="Add an email address" {...addRowProps} />}
      {phoneE164 ? (
        <DetailRow label="Phone" value={formatPhoneNumber(phoneE164)}>
          <IconButton variant="filled" icon={Phone} label={`Call ${name}`} onPress={() => callPhone(phoneE164)} />
        </DetailRow>
      ) : (
        <ListRow title="Add a phone number" {...addRowProps} />
      )}
      {notes ? <DetailRow label="Notes" value={notes} /> : null}
    </Card>
  );
}
