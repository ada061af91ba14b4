import type { Endpoint } from './endpoint';

export const clientEndpoints = {} as const satisfies Record<string, Endpoint>;
