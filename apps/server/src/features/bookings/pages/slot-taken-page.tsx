import { DAY_MS, formatTimeZone, getLocalDate } from '@repo/time';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Context } from '../../../context';
import type { FormState } from '../../../pages/form-state';
import { MessagePage } from '../../../pages/message-page';
import type { Visitor } from '../../../pages/visitor';
import type { PublishedMeetingType } from '../../meeting-types/published-meeting-type';
import { listFreeSlots } from '../../slots/list-free-slots';
import { buildSlotCriteria } from '../../slots/slot-criteria';

const ALTERNATIVE_COUNT = 4;
const ALTERNATIVE_RANGE_MS = 14 * DAY_MS;

const SUBMITTED_TEXT = { title: 'That time was just taken', message: 'Nothing was booked. Pick another time.' };
/** A link in a shared email or PDF can be weeks old. */
const LINKED_TEXT = { title: 'That time is no longer free', message: 'Pick another time.' };

interface SlotTakenProps {
  published: PublishedMeetingType;
  visitor: Visitor;
  start: number;
  form: FormState;
}

/** After a submitted form, offers the nearest free slots with the typed values kept, so that nothing is retyped. */
export async function renderSlotTakenPage(
  context: Context,
  { published, visitor, start, form }: SlotTakenProps,
): Promise<JSX.Element> {
  const { meetingType, allowedInterval, path } = published;
  const keptValues = Object.entries(form.values).filter(([name]) => name !== 'start');
  const searchInterval = { start: start - DAY_MS, end: start + ALTERNATIVE_RANGE_MS };
  const isSubmitted = keptValues.length > 0;
  const slots = isSubmitted
    ? await listFreeSlots(context, buildSlotCriteria(meetingType, allowedInterval), searchInterval)
    : [];
  const alternativeStarts = slots
    .map((slot) => slot.start)
    .sort((first, second) => Math.abs(first - start) - Math.abs(second - start))
    .slice(0, ALTERNATIVE_COUNT)
    .sort((first, second) => first - second);

  return (
    <MessagePage icon="calendarX" tone="warning" {...(isSubmitted ? SUBMITTED_TEXT : LINKED_TEXT)}>
      {alternativeStarts.length > 0 && (
        <form class="alternatives" method="post" action={visitor.buildUrl(`${path}/book`)}>
          {keptValues.map(([name, value]) => (
            <input type="hidden" name={name} value={value} />
          ))}
          {alternativeStarts.map((alternativeStart) => (
            <button class="slot" name="start" value={new Date(alternativeStart).toISOString()}>
              Book {visitor.formatDateTime(alternativeStart)}
            </button>
          ))}
          <p class="muted small">Times in {formatTimeZone(start, visitor.timeZone)}</p>
        </form>
      )}
      <a class="button" href={visitor.buildUrl(path, { date: getLocalDate(start, visitor.timeZone) })}>
        See all free times
      </a>
    </MessagePage>
  );
}
