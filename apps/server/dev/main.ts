import { createContext } from '../src/context';
import { connectDatabase } from '../src/database/connect-database';
import { runServer } from '../src/run-server';
import { createDevApp } from './create-dev-app';
import { DEMO_EMAIL, DEMO_PASSWORD, seedDemoData } from './demo-data/seed-demo-data';
import { createDevConfig, createDevDependencies } from './dev-dependencies';
import { initiateReplicaSetOrExit } from './initiate-replica-set';

const config = createDevConfig(process.env);
await initiateReplicaSetOrExit(config.mongodbUrl);

const dependencies = createDevDependencies(config);
const context = createContext({ ...dependencies, database: await connectDatabase(config.mongodbUrl) });
await seedDemoData(context);
await runServer(createDevApp(context, dependencies), context);

console.log(`
  API            ${config.publicUrl}/api/v1/openapi.json
  Booking page   ${config.publicUrl}/sofia
  Inbox          http://localhost:${config.port}/dev/inbox
  Demo sign-in   ${DEMO_EMAIL} / ${DEMO_PASSWORD}
`);
