export const CALENDAR_FEED_JOBS = [];
