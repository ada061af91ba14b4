import { endpoints } from '@repo/contracts';

export function createClient(user, fields = {}) {
  return user.call(endpoints.createClient, { body: { name: 'Mei Tanaka', ...fields } });
}

export async function listClients(user, query = {}) {
  return (await user.call(endpoints.listClients, { query })).items;
}

export async function listClientNames(user, query) {
  return (await listClients(user, query)).map(({ name }) => name);
}
