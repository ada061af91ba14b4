import { bookingCancellationSchema, ERROR_STATUSES, LIMITS } from '@repo/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Context } from '../../../context';
import { parseInput } from '../../../http/api-error';
import type { HttpContext } from '../../../http/app';
import { FormError, FormField } from '../../../pages/form-field';
import { describeFormError, readFormValues, type FormState } from '../../../pages/form-state';
import { sendPage } from '../../../pages/send-page';
import { cancelAttendance } from './leave-booking';
import { isAttending } from './load-attendance';
import { ManageCard, MeetingReceipt } from './manage-card';
import { redirectToOverview, type ManageView } from './manage-view';

function CancelPage({ view, form }: { view: ManageView; form: FormState }): JSX.Element {
  const { visitor, path } = view;
  return (
    <ManageCard
      icon="calendarX"
      tone="warning"
      title="Cancel your booking?"
      message="We’ll let your host know. This can’t be undone."
    >
      <MeetingReceipt view={view} />
      <form class="actions" method="post" action={visitor.buildUrl(`${path}/cancel`)}>
        <FormError form={form} />
        <FormField form={form} name="reason" label="Reason" type="multiline" maxlength={LIMITS.longTextLength} />
        <button class="button danger">Cancel booking</button>
        <a class="button secondary" href={visitor.buildUrl(path)}>
          Keep booking
        </a>
      </form>
    </ManageCard>
  );
}

export async function showCancelPage(_context: Context, http: HttpContext, view: ManageView): Promise<Response> {
  return isAttending(view)
    ? sendPage(http, <CancelPage view={view} form={{ values: {} }} />)
    : redirectToOverview(http, view);
}

export async function submitCancellation(context: Context, http: HttpContext, view: ManageView): Promise<Response> {
  if (!isAttending(view)) return redirectToOverview(http, view);
  const values = await readFormValues(http);
  try {
    await cancelAttendance(context, view.token, parseInput(bookingCancellationSchema, values).reason);
    return redirectToOverview(http, view);
  } catch (error) {
    const { code, ...errors } = describeFormError(error);
    return sendPage(http, <CancelPage view={view} form={{ values, ...errors }} />, ERROR_STATUSES[code]);
  }
}
