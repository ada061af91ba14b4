import type { MeetingKind } from '@repo/contracts';
import { formatCount, formatDuration, MINUTES_PER_DAY } from '@repo/time';

export interface BookingRule {
  name: 'bufferBeforeMin' | 'bufferAfterMin' | 'slotStepMin' | 'minNoticeMin' | 'horizonDays';
  label: string;
  hint: string;
  /** The values that the editor offers. Null means the meeting type's duration. */
  values: (number | null)[];
  formatValue: (value: number) => string;
}

const BUFFERS_MIN = [0, 5, 10, 15, 20, 30, 45, 60, 90, 120, 240];

function formatOptionalDuration(durationMin: number): string {
  return durationMin === 0 ? 'None' : formatDuration(durationMin);
}

const BUFFER_RULES: BookingRule[] = [
  {
    name: 'bufferBeforeMin',
    label: 'Buffer before',
    hint: 'Time kept free before each meeting.',
    values: BUFFERS_MIN,
    formatValue: formatOptionalDuration,
  },
  {
    name: 'bufferAfterMin',
    label: 'Buffer after',
    hint: 'Time kept free after each meeting.',
    values: BUFFERS_MIN,
    formatValue: formatOptionalDuration,
  },
];

const SLOT_RULES: BookingRule[] = [
  {
    name: 'slotStepMin',
    label: 'Start times',
    hint: 'How far apart the times on your booking page are.',
    values: [null, 5, 10, 15, 20, 30, 45, 60, 90, 120],
    formatValue: (stepMin) => `Every ${formatDuration(stepMin)}`,
  },
  {
    name: 'minNoticeMin',
    label: 'Minimum notice',
    hint: 'How soon before a meeting someone can still book it.',
    values: [0, 30, 60, 120, 240, 720, ...[1, 2, 3, 7, 14, 30].map((dayCount) => dayCount * MINUTES_PER_DAY)],
    formatValue: formatOptionalDuration,
  },
  {
    name: 'horizonDays',
    label: 'Book up to',
    hint: 'How far into the future people can book.',
    values: [1, 7, 14, 30, 60, 90, 180, 365],
    formatValue: (dayCount) => `${formatCount(dayCount, 'day')} ahead`,
  },
];

/** A poll has fixed candidates, so only the buffers apply to it. */
export function listBookingRules(kind: MeetingKind): BookingRule[] {
  return kind === 'poll' ? BUFFER_RULES : [...BUFFER_RULES, ...SLOT_RULES];
}

export function formatRuleValue({ formatValue }: BookingRule, value: number | null): string {
  return value === null ? 'Same as duration' : formatValue(value);
}
