import { createSecretKey } from 'node:crypto';
import type { RunnerOptions } from 'graphile-worker';
import { PdfRenderer } from './documents/PdfRenderer';
import { registerFeatureRoutes, tasks } from './features/registry';
import type { App } from './http/App';
import { createApp } from './http/createApp';
import { createNotificationListener } from './realtime/createNotificationListener';
import { registerRealtimeRoutes } from './realtime/routes';
import { SocketRegistry } from './realtime/SocketRegistry';
import type { ServerContext, ServerDependencies } from './ServerContext';
import { createRunnerOptions } from './tasks/createRunnerOptions';
import { TaskRunner } from './tasks/TaskRunner';

const REQUEST_DRAIN_TIMEOUT_MS = 15_000;

export interface Server {
  app: App;
  context: ServerContext;
  runnerOptions: RunnerOptions;
  startTaskRunner(): Promise<void>;
  /** Finishes the requests and tasks in progress. The caller then ends the pool. */
  close(): Promise<void>;
}

async function closeApp(app: App): Promise<void> {
  // Node closes only the connections that are idle now, and would keep the others alive after their responses.
  app.server.keepAliveTimeout = 1;
  const timer = setTimeout(() => app.server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
  await app.close();
  clearTimeout(timer);
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const context = {
    ...dependencies,
    accessTokenKey: createSecretKey(dependencies.settings.jwtSecret, 'utf8'),
    pdfRenderer: new PdfRenderer(),
  };
  const runnerOptions = createRunnerOptions(context, tasks);
  const taskRunner = new TaskRunner(context, runnerOptions);

  const sockets = new SocketRegistry();
  const listener = createNotificationListener(context, sockets);
  await listener.openSession();

  const app = await createApp(context);
  registerRealtimeRoutes(app, context, sockets);
  registerFeatureRoutes(app, context);

  return {
    app,
    context,
    runnerOptions,
    startTaskRunner: () => taskRunner.startRunning(),
    async close(): Promise<void> {
      await Promise.all([closeApp(app), taskRunner.stopRunning()]);
      await context.pdfRenderer.stopThreads();
      listener.closeSession();
    },
  };
}
