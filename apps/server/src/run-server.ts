import type { Context } from './context';
import { startHttpServer, type FetchApp } from './http/http-server';
import { startJobRunner } from './jobs/job-runner';

/** Serves `app` and runs jobs. SIGINT or SIGTERM lets requests and jobs in flight finish, then ends the process. */
export async function runServer(app: FetchApp, context: Context): Promise<void> {
  const { config, logger } = context;
  const httpServer = await startHttpServer(app, { host: config.bindAddress, port: config.port });
  const jobRunner = startJobRunner(context);
  logger.info({ port: httpServer.port }, 'server started');

  let isStopping = false;
  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'server stopping');
    await Promise.all([httpServer.close(), jobRunner.stop()]);
    await Promise.all([context.database.client.close(), context.workerPool.close(), context.errorReporter.flush()]);
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, (name: NodeJS.Signals) => void stopServer(name));
}
