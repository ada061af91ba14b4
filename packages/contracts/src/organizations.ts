import type { Endpoint } from './endpoint';

export const organizationEndpoints = {} as const satisfies Record<string, Endpoint>;
