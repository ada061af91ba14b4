import type { Config } from '../src/config';
import { createContext } from '../src/context';
import { connectDatabase } from '../src/database/connect-database';
import { runServer } from '../src/run-server';
import { createDevApp } from './create-dev-app';
import { seedDemoData } from './demo-data/seed-demo-data';
import { createDevDependencies } from './dev-dependencies';
import { initiateReplicaSetOrExit } from './initiate-replica-set';

export async function runDevServer(config: Config, { hasDemoData }: { hasDemoData: boolean }): Promise<void> {
  await initiateReplicaSetOrExit(config.mongodbUrl);
  const dependencies = createDevDependencies(config);
  const context = createContext({ ...dependencies, database: await connectDatabase(config.mongodbUrl) });
  if (hasDemoData) await seedDemoData(context);
  await runServer(createDevApp(context, dependencies), context);
}
