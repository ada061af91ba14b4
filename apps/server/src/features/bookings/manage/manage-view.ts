import type { Context } from '../../../context';
import type { HttpContext } from '../../../http/app';
import { createVisitor, type Visitor } from '../../../pages/visitor';
import { loadUsers, presentHost } from '../../auth/profiles';
import { formatNames } from '../emails/booking-notice';
import { loadAttendance, type Attendance } from './load-attendance';
import { buildManagePath } from './manage-token';
import { findRescheduleRules, type RescheduleRules } from './reschedule-attendance';

/** What every manage page needs. */
export interface ManageView extends Attendance {
  token: string;
  /** The path of the overview page. */
  path: string;
  visitor: Visitor;
  hostNames: string;
  /** Undefined when the participant may not reschedule. */
  rescheduleRules: RescheduleRules | undefined;
}

export async function loadManageView(context: Context, http: HttpContext): Promise<ManageView> {
  const token = http.req.param('token') ?? '';
  const attendance = await loadAttendance(context, token);
  const { booking, participant } = attendance;
  const usersById = await loadUsers(context, booking.hostIds);
  return {
    ...attendance,
    token,
    path: buildManagePath(context, participant.id),
    visitor: createVisitor(http, { defaultTimeZone: participant.timeZone }),
    hostNames: formatNames(booking.hostIds.map((hostId) => presentHost(usersById, hostId).displayName)),
    rescheduleRules: await findRescheduleRules(context, attendance),
  };
}

export function redirectToOverview(
  http: HttpContext,
  { visitor, path }: ManageView,
  outcome?: 'rescheduled',
): Response {
  return http.redirect(visitor.buildUrl(path, { outcome }), 303);
}
