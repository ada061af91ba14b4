import { INVITATION_LIFETIME_DAYS, type Role } from '@repo/contracts';
import { PRODUCT_NAME } from '@repo/design-tokens';
import type { UserContext } from '../../context';
import type { EmailContent } from '../../emails/email-content';
import type { MembershipDocument } from './collections';

export const INVITATION_PAGE_PATH = '/invitations';

function describeRole(role: Role): string {
  return role === 'member'
    ? 'Member: you manage your own meetings and the team meetings you host'
    : 'Admin: you manage the team and all of its meetings';
}

export function buildInvitationEmail(
  { actor, config }: UserContext,
  organizationName: string,
  { inviteEmail, role }: MembershipDocument,
): EmailContent {
  const { displayName, email } = actor.user;
  return {
    subject: `${displayName} invited you to join ${organizationName}`,
    heading: `Join ${organizationName}`,
    paragraphs: [
      `${displayName} (${email}) invited you to schedule meetings together on ${PRODUCT_NAME}.`,
      'To accept, sign in to the app with the address below. If you’re new, signing in creates your account.',
    ],
    details: [
      { label: 'Sign in as', value: inviteEmail },
      { label: 'Your role', value: describeRole(role) },
    ],
    actions: [{ label: 'View invitation', url: config.publicUrl + INVITATION_PAGE_PATH }],
    footnote: `This invitation expires in ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  };
}
