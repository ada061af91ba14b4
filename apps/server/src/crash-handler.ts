import type { Dependencies } from './context';

/** Reports an uncaught exception and exits with status 1. Node raises an unhandled rejection as the same event. */
export function registerCrashHandler({ logger, errorReporter }: Pick<Dependencies, 'logger' | 'errorReporter'>): void {
  process.on('uncaughtException', (error, origin) => {
    logger.fatal({ error, origin }, 'server crashed');
    errorReporter.reportError(error);
    void errorReporter.flush().finally(() => process.exit(1));
  });
}
