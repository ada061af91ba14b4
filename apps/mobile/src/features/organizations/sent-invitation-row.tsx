import { endpoints, type SentInvitation } from '@repo/contracts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { runIfOnline } from '../../api/online';
import { useDeviceServices } from '../../device/device-services';
import { TextButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SPACING, useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useNow } from '../../ui/use-now';
import { formatExpiry, ROLE_LABELS } from './organization-labels';
import { useInvitationMutation } from './queries';

export function SentInvitationRow({ invitation }: { invitation: SentInvitation }): ReactNode {
  const { id, email, role, expiresAt } = invitation;
  const { colors } = useTheme();
  const { confirmAction } = useDeviceServices();
  const now = useNow();
  const resend = useInvitationMutation(endpoints.resendInvitation);
  const revoke = useInvitationMutation(endpoints.revokeInvitation);

  function resendInvitation(): void {
    resend.mutate(
      { params: { id } },
      { onSuccess: () => showToast({ title: 'Invitation sent again', message: email }) },
    );
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invitation?',
      message: `${email} will no longer be able to join.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revoke.mutate({ params: { id } });
  }

  return (
    <View>
      <ListRow
        leading={
          <View style={[styles.icon, { backgroundColor: colors.fill }]}>
            <Icon icon={Mail} size={18} color="text" />
          </View>
        }
        title={email}
        subtitle={`${ROLE_LABELS[role]} · ${formatExpiry(expiresAt, now)}`}
        isEmphasized
      />
      <Row gap="xl" isWrapping style={styles.actions}>
        <TextButton
          label="Resend"
          aria-label={`Resend invitation to ${email}`}
          size="small"
          isLoading={resend.isPending}
          onPress={resendInvitation}
        />
        <TextButton
          label="Revoke"
          aria-label={`Revoke invitation to ${email}`}
          size="small"
          color="danger"
          isLoading={revoke.isPending}
          onPress={() => runIfOnline(confirmRevocation)}
        />
      </Row>
    </View>
  );
}

const ICON_SIZE = 40;

const styles = StyleSheet.create({
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: ICON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: -SPACING.lg, paddingLeft: SPACING.lg + ICON_SIZE + SPACING.md },
});
