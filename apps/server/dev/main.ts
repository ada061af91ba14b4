import { DEMO_PASSWORD } from './demo-data/demo-api';
import { createDevConfig } from './dev-dependencies';
import { runDevServer } from './run-dev-server';
import { SAMPLE_FEED_URLS } from './sample-feeds';

const config = createDevConfig(process.env);
await runDevServer(config, { hasDemoData: true });

console.log(`
  API            ${config.publicUrl}/api/v1/openapi.json
  Booking page   ${config.publicUrl}/sofia
  Inbox          http://localhost:${config.port}/dev/inbox
  Sample feed    ${SAMPLE_FEED_URLS.work}
  Demo sign-in   sofia@example.com / ${DEMO_PASSWORD} (owner; also jonas@, an admin, and rina@, a member)
`);
