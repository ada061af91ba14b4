import type { IndexDescription } from 'mongodb';

export interface ClientDocument {
  _id: string;
  ownerId: string;
  orgId: string | null;
  name: string;
  email: string | null;
  phoneE164: string | null;
  timeZone: string | null;
  notes: string;
  createdAt: Date;
}

export const INDEXES: Record<'clients', IndexDescription[]> = {
  clients: [{ key: { ownerId: 1, orgId: 1, email: 1 } }, { key: { orgId: 1 } }],
};
