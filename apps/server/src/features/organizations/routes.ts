import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { registerPage } from '../../pages/register-page';
import { sendPage } from '../../pages/send-page';
import { changeMemberRole, transferOwnership } from './change-roles';
import { createOrganization } from './create-organization';
import { deleteOrganization } from './delete-organization';
import { getOrganization } from './get-organization';
import { INVITATION_PAGE_PATH } from './invitation-email';
import { renderInvitationPage } from './invitation-page';
import { previewMemberRemoval } from './preview-member-removal';
import { acceptInvitation, declineInvitation, listReceivedInvitations } from './received-invitations';
import { removeMember } from './remove-member';
import { inviteMember, resendInvitation, revokeInvitation } from './sent-invitations';
import { updateOrganization } from './update-organization';

function registerInvitationRoutes(app: App): void {
  registerRoute(app, endpoints.inviteMember, (context, { body }) => inviteMember(context, body));
  registerRoute(app, endpoints.resendInvitation, (context, { params }) => resendInvitation(context, params.id));
  registerRoute(app, endpoints.revokeInvitation, (context, { params }) => revokeInvitation(context, params.id));
  registerRoute(app, endpoints.listReceivedInvitations, listReceivedInvitations);
  registerRoute(app, endpoints.acceptInvitation, (context, { params }) => acceptInvitation(context, params.id));
  registerRoute(app, endpoints.declineInvitation, (context, { params }) => declineInvitation(context, params.id));
  registerPage(app, 'GET', INVITATION_PAGE_PATH, (_context, http) => sendPage(http, renderInvitationPage()));
}

function registerMemberRoutes(app: App): void {
  registerRoute(app, endpoints.changeMemberRole, (context, { params, body }) =>
    changeMemberRole(context, params.id, body.role),
  );
  registerRoute(app, endpoints.transferOwnership, (context, { params }) => transferOwnership(context, params.id));
  registerRoute(app, endpoints.previewMemberRemoval, (context, { params, query }) =>
    previewMemberRemoval(context, { userId: params.id, reassignToId: query.reassignToId ?? null }),
  );
  registerRoute(app, endpoints.removeMember, (context, { params, body }) =>
    removeMember(context, { userId: params.id, ...body }),
  );
  registerRoute(app, endpoints.leaveOrganization, (context, { body }) =>
    removeMember(context, { userId: context.actor.user._id, ...body }),
  );
}

export function registerOrganizationRoutes(app: App): void {
  registerRoute(app, endpoints.createOrganization, (context, { body }) => createOrganization(context, body.name));
  registerRoute(app, endpoints.getOrganization, (context) => getOrganization(context));
  registerRoute(app, endpoints.updateOrganization, (context, { body }) => updateOrganization(context, body));
  registerRoute(app, endpoints.deleteOrganization, deleteOrganization);
  registerInvitationRoutes(app);
  registerMemberRoutes(app);
}
