import type { Endpoint } from './endpoint';

export const pollEndpoints = {} as const satisfies Record<string, Endpoint>;
