import { addMonths, buildMonthGrid, formatCount, listWeekdays } from '@repo/time';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../../../pages/icon';
import type { Visitor } from '../../../pages/visitor';
import type { SlotCalendar } from './load-slot-calendar';

interface SlotPickerProps {
  calendar: SlotCalendar;
  visitor: Visitor;
  /** The page that shows this picker. */
  path: string;
  /** The page that a slot links to, with `?start=`. */
  slotPath: string;
}

function MonthLink({ calendar, visitor, path, offset }: SlotPickerProps & { offset: -1 | 1 }): JSX.Element {
  const icon = <Icon name={offset < 0 ? 'chevronLeft' : 'chevronRight'} />;
  if (!(offset < 0 ? calendar.hasPreviousMonth : calendar.hasNextMonth)) return <span class="month-link">{icon}</span>;
  return (
    <a
      class="month-link"
      href={`${visitor.buildUrl(path, { month: addMonths(calendar.month, offset) })}#dates`}
      aria-label={offset < 0 ? 'Previous month' : 'Next month'}
    >
      {icon}
    </a>
  );
}

function DayCell({ calendar, visitor, path, date }: SlotPickerProps & { date: string | null }): JSX.Element {
  if (!date) return <span />;
  const dayOfMonth = Number(date.slice(8));
  if (!calendar.freeDates.has(date)) return <span class="day">{dayOfMonth}</span>;
  return (
    <a
      class="day"
      href={`${visitor.buildUrl(path, { date })}#times`}
      aria-label={visitor.formatDate(date, 'long')}
      aria-current={date === calendar.selectedDate ? 'date' : undefined}
    >
      {dayOfMonth}
    </a>
  );
}

function DaySlots({ calendar, visitor, path, slotPath, date }: SlotPickerProps & { date: string }): JSX.Element {
  return (
    <>
      <header>
        <h2>{visitor.formatDate(date)}</h2>
        <nav class="segments" aria-label="Clock format">
          {['12', '24'].map((clock) => (
            <a
              href={`${visitor.buildUrl(path, { date, clock })}#times`}
              aria-current={(clock === '24') === visitor.uses24HourClock ? 'true' : undefined}
            >
              {clock}h
            </a>
          ))}
        </nav>
      </header>
      <div class="slots">
        {calendar.daySlots.map(({ start, freeSeatCount }) => (
          <a class="slot" href={visitor.buildUrl(slotPath, { start: new Date(start).toISOString() })}>
            {visitor.formatTime(start)}
            {freeSeatCount !== undefined && <small class="muted">{formatCount(freeSeatCount, 'seat')} left</small>}
          </a>
        ))}
      </div>
    </>
  );
}

function NoSlots({ calendar, visitor, path }: SlotPickerProps): JSX.Element {
  return (
    <div class="no-slots">
      <span class="emblem">
        <Icon name="calendarX" />
      </span>
      <h2>No free times</h2>
      {calendar.hasNextMonth ? (
        <a class="button secondary" href={visitor.buildUrl(path, { month: addMonths(calendar.month, 1) })}>
          See next month
        </a>
      ) : (
        <p class="muted small">Check back later, or ask your host for another time.</p>
      )}
    </div>
  );
}

/** The month and time columns of a `.panel`. Its links end in a fragment, so scroll and focus return to the picker. */
export function SlotPicker(props: SlotPickerProps): JSX.Element {
  const { calendar, visitor } = props;
  return (
    <>
      <section id="dates" class="month" aria-label="Dates">
        <header>
          <h2>{visitor.formatDate(`${calendar.month}-01`, 'monthYear')}</h2>
          <MonthLink {...props} offset={-1} />
          <MonthLink {...props} offset={1} />
        </header>
        <div class="days">
          {listWeekdays(visitor.firstWeekday).map((weekday) => (
            <span class="weekday" aria-hidden="true">
              {visitor.formatWeekday(weekday)}
            </span>
          ))}
          {buildMonthGrid(calendar.month, visitor.firstWeekday)
            .flat()
            .map((date) => (
              <DayCell {...props} date={date} />
            ))}
        </div>
      </section>
      <section id="times" class="times" aria-label="Times">
        {calendar.selectedDate ? <DaySlots {...props} date={calendar.selectedDate} /> : <NoSlots {...props} />}
      </section>
    </>
  );
}
