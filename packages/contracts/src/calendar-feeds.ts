import type { Endpoint } from './endpoint';

export const calendarFeedEndpoints = {} as const satisfies Record<string, Endpoint>;
