export const POLL_JOBS = [];
