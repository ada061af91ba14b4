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
  /** From `buildClientSearchText`. It also orders the list. */
  searchText: string;
  createdAt: Date;
}

export type ClientScope = Pick<ClientDocument, 'ownerId' | 'orgId'>;
export type ClientContact = Pick<ClientDocument, 'name' | 'email' | 'phoneE164' | 'timeZone'>;

export const INDEXES: Record<'clients', IndexDescription[]> = {
  clients: [
    // Not unique: equal emails meet in one scope when a member leaves or an organization is deleted.
    { key: { ownerId: 1, orgId: 1, email: 1 } },
    { key: { ownerId: 1, orgId: 1, phoneE164: 1 } },
    { key: { ownerId: 1, orgId: 1, searchText: 1, _id: 1 } },
    // Partial, so that a query for one user's personal clients cannot scan those of all users.
    {
      key: { orgId: 1, searchText: 1, _id: 1 },
      name: 'organization_clients',
      partialFilterExpression: { orgId: { $gt: '' } },
    },
  ],
};
