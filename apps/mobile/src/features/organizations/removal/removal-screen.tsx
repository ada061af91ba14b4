import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices, type Confirmation } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { ScrollContent } from '../../../ui/scroll-content';
import { StackScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { useCurrentUser } from '../../auth/current-user';
import { useOrganizationQuery, useRemovalPreviewQuery } from '../queries';
import { describeRemoval } from './describe-removal';
import { RemovalPreviewSections } from './removal-preview-sections';

interface RemovalScreenProps {
  /** The user who is removed, leaves, or deletes their account. */
  userId: string;
  title: string;
  heading: string;
  description: string;
  /** The effect on the organization's bookings is appended to its message. */
  confirmation: Confirmation;
  isPending: boolean;
  onConfirm: (reassignToId: string | null) => void;
}

/** Previews a user's removal, asks who takes their bookings, and confirms. Without an organization it only confirms. */
export function RemovalScreen({
  userId,
  title,
  heading,
  description,
  confirmation,
  isPending,
  onConfirm,
  children,
}: PropsWithChildren<RemovalScreenProps>): ReactNode {
  const { confirmAction } = useDeviceServices();
  const user = useCurrentUser();
  const organizationQuery = useOrganizationQuery();
  const teammates = organizationQuery.data?.members.filter(({ id }) => id !== userId) ?? [];
  // `members` is sorted by role, so the first teammate is the owner.
  const defaultHostId = userId === user.id ? teammates[0]?.id : user.id;
  const [selectedHostId = defaultHostId, setSelectedHostId] = useState<string | null>();
  const newHost = teammates.find(({ id }) => id === selectedHostId);
  const reassignToId = newHost?.id ?? null;
  const previewQuery = useRemovalPreviewQuery(userId, reassignToId, { enabled: teammates.length > 0 });
  const isPreviewCurrent = previewQuery.isSuccess && !previewQuery.isPlaceholderData;

  async function confirmRemoval(): Promise<void> {
    const bookingEffect = previewQuery.data && describeRemoval(previewQuery.data, newHost?.displayName);
    const message = [confirmation.message, bookingEffect].filter(Boolean).join(' ');
    if (await confirmAction({ ...confirmation, message, isDestructive: true })) onConfirm(reassignToId);
  }

  return (
    <StackScreen
      title={title}
      bottomBar={
        <Button
          label={confirmation.confirmLabel}
          variant="danger"
          isLoading={isPending}
          disabled={user.organization !== null && !isPreviewCurrent}
          onPress={() => runIfOnline(confirmRemoval)}
        />
      }
    >
      <ScrollContent onRefresh={teammates.length > 0 ? previewQuery.refetch : undefined}>
        <Column gap="xs">
          <Text role="heading" size="title">
            {heading}
          </Text>
          <Text color="textMuted">{description}</Text>
        </Column>
        {children}
        {user.organization && (
          <QueryView query={organizationQuery} isInline>
            {() => (
              <QueryView query={previewQuery} isInline>
                {(preview) => (
                  <Column gap="md" aria-busy={!isPreviewCurrent} style={!isPreviewCurrent && { opacity: 0.5 }}>
                    <RemovalPreviewSections
                      preview={preview}
                      teammates={teammates}
                      newHost={newHost}
                      onChangeHost={setSelectedHostId}
                    />
                  </Column>
                )}
              </QueryView>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
