import * as v from 'valibot';
import type { Context } from '../../../context';
import { parseInput, requireFound } from '../../../http/api-error';
import type { App, HttpContext } from '../../../http/app';
import { consumeRateLimits } from '../../../http/rate-limits';
import { readFormValues } from '../../../pages/form-state';
import { registerPage } from '../../../pages/register-page';
import { sendPage } from '../../../pages/send-page';
import { buildInvitation } from '../emails/build-invitation';
import { buildNotices } from '../emails/build-notices';
import { createStatusNotice } from '../emails/notice-requests';
import { answerInvitation } from './answer-invitation';
import { showCancelPage, submitCancellation } from './cancel-page';
import { isAttending, isReadOnly } from './load-attendance';
import { MANAGE_PATH } from './manage-token';
import { loadManageView, redirectToOverview, type ManageView } from './manage-view';
import { OverviewPage } from './overview-page';
import { showRescheduleConfirmation, showReschedulePage, submitReschedule } from './reschedule-pages';

type ManagePageHandler = (context: Context, http: HttpContext, view: ManageView) => Promise<Response>;

const answerSchema = v.object({ status: v.picklist(['accepted', 'declined']) });

function showOverview(_context: Context, http: HttpContext, view: ManageView): Promise<Response> {
  return sendPage(http, <OverviewPage view={view} isRescheduled={http.req.query('outcome') === 'rescheduled'} />);
}

async function sendCalendarFile(context: Context, http: HttpContext, view: ManageView): Promise<Response> {
  if (!isAttending(view)) return redirectToOverview(http, view);
  const [addressedNotice] = await buildNotices(context, view.booking, {
    notices: [createStatusNotice(view.participant)],
  });
  return http.body(buildInvitation(context, requireFound(addressedNotice, 'invitation').notice).content, 200, {
    'Content-Type': 'text/calendar; charset=utf-8',
    'Content-Disposition': 'attachment; filename="invite.ics"',
  });
}

async function submitAnswer(context: Context, http: HttpContext, view: ManageView): Promise<Response> {
  if (isReadOnly(view)) return redirectToOverview(http, view);
  const { status } = parseInput(answerSchema, await readFormValues(http));
  await consumeRateLimits(context, { PUBLIC_WRITES_PER_EMAIL: view.participant.email ?? view.participant.id });
  await answerInvitation(context, view.token, status);
  return redirectToOverview(http, view);
}

/** Serves the pages behind a participant's personal link. A GET never changes anything. */
export function registerManagePages(app: App): void {
  function registerManagePage(method: 'GET' | 'POST', subpath: string, handlePage: ManagePageHandler): void {
    registerPage(app, method, `${MANAGE_PATH}/:token${subpath}`, async (context, http) =>
      handlePage(context, http, await loadManageView(context, http)),
    );
  }

  registerManagePage('GET', '', showOverview);
  registerManagePage('GET', '/invite.ics', sendCalendarFile);
  registerManagePage('POST', '/answer', submitAnswer);
  registerManagePage('GET', '/cancel', showCancelPage);
  registerManagePage('POST', '/cancel', submitCancellation);
  registerManagePage('GET', '/reschedule', showReschedulePage);
  registerManagePage('GET', '/reschedule/confirm', showRescheduleConfirmation);
  registerManagePage('POST', '/reschedule/confirm', submitReschedule);
}
