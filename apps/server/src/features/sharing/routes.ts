import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { createShareLink } from './create-share-link';
import { registerSharePages } from './pages';
import { sendShareEmail } from './send-share-email';
import { previewSharedSlots } from './shared-slots';

export function registerSharingRoutes(app: App): void {
  registerRoute(app, endpoints.previewSharedSlots, (context, { params, query }) =>
    previewSharedSlots(context, params.id, query),
  );
  registerRoute(app, endpoints.createShareLink, (context, { params, body }) =>
    createShareLink(context, params.id, body),
  );
  registerRoute(app, endpoints.sendShareEmail, (context, { params, body }) => sendShareEmail(context, params.id, body));

  registerSharePages(app);
}
