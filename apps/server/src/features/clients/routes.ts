import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { createClient } from './create-client';
import { deleteClient } from './delete-client';
import { importClients } from './import-clients';
import { listClients } from './list-clients';
import { loadVisibleClient } from './load-client';
import { presentClient } from './present-clients';
import { updateClient } from './update-client';

export function registerClientRoutes(app: App): void {
  registerRoute(app, endpoints.listClients, (context, { query }) => listClients(context, query));
  registerRoute(app, endpoints.getClient, async (context, { params }) =>
    presentClient(context, await loadVisibleClient(context, params.id)),
  );
  registerRoute(app, endpoints.createClient, (context, { body }) => createClient(context, body));
  registerRoute(app, endpoints.updateClient, (context, { params, body }) => updateClient(context, params.id, body));
  registerRoute(app, endpoints.deleteClient, (context, { params }) => deleteClient(context, params.id));
  registerRoute(app, endpoints.importClients, (context, { body }) => importClients(context, body));
}
