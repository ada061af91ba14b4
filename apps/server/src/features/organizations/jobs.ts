export const ORGANIZATION_JOBS = [];
