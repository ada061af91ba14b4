/** A half-open interval of epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

/** Wall times as "HH:mm". `end` may be "24:00". */
export interface TimeRange {
  start: string;
  end: string;
}

export interface Buffers {
  bufferBeforeMin: number;
  bufferAfterMin: number;
}

export interface SlotRules extends Buffers {
  durationMin: number;
  /** Defaults to `durationMin`. */
  slotStepMin?: number | null;
  minNoticeMin: number;
  horizonDays: number;
}

export interface SlotSchedule {
  timeZone: string;
  /** Keyed by weekday, where 0 is Sunday. */
  weekly: Record<string, TimeRange[]>;
  overrides: { date: string; closed: boolean; ranges: TimeRange[] }[];
  holidayDates: string[];
}

export interface SlotInput {
  now: number;
  /** Bounds the start of a slot; its end may lie outside. */
  queryInterval: Interval;
  slotRules: SlotRules;
  /** A slot lies inside every schedule. Candidate starts come from the first. */
  schedules: SlotSchedule[];
  /** The active bookings of all hosts. */
  bookings: (Interval & Buffers)[];
  busyBlocks: Interval[];
}
