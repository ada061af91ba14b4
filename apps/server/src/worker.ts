// Entry point of the worker threads. Each export is a task for `WorkerPool.runTask`.
export * from './features/calendar-feeds/worker-tasks';
export * from './features/sharing/worker-tasks';
