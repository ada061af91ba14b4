export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** Formats a count with its noun: "1 seat", "2 seats". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats minutes as "45 min", "90 min", "4 hours", "2 h 30 min" or "3 days". */
export function formatDuration(durationMin: number): string {
  if (durationMin < 120) return `${durationMin} min`;
  if (durationMin % MINUTES_PER_DAY === 0) return formatCount(durationMin / MINUTES_PER_DAY, 'day');
  if (durationMin % 60 === 0) return formatCount(durationMin / 60, 'hour');
  return `${Math.floor(durationMin / 60)} h ${durationMin % 60} min`;
}
