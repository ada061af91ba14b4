import type { Endpoint } from './endpoint';

export const sharingEndpoints = {} as const satisfies Record<string, Endpoint>;
