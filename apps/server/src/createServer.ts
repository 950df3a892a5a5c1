import { PdfRenderer } from './documents/PdfRenderer';
import { createSecretKey } from 'node:crypto';
import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import { registerFeatureRoutes, tasks } from './features/registry';
import type { App } from './http/App';
import { createApp } from './http/createApp';
import { NotificationListener } from './realtime/NotificationListener';
import { registerRealtimeRoutes } from './realtime/routes';
import { SocketRegistry } from './realtime/SocketRegistry';
import type { ServerContext, ServerDependencies } from './ServerContext';
import { createRunnerOptions } from './tasks/createRunnerOptions';

export interface Server {
  app: App;
  context: ServerContext;
  runnerOptions: RunnerOptions;
  startTaskRunner(): Promise<void>;
  /** Finishes the requests and tasks in progress. The caller then ends the pool. */
  close(): Promise<void>;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const context = {
    ...dependencies,
    accessTokenKey: createSecretKey(dependencies.settings.jwtSecret, 'utf8'),
    pdfRenderer: new PdfRenderer(),
  };
  const runnerOptions = createRunnerOptions(context, tasks);
  let taskRunner: Runner | undefined;

  const sockets = new SocketRegistry();
  const listener = new NotificationListener(context.pool, sockets, context.logger);
  await listener.startListening();

  const app = await createApp(context);
  registerRealtimeRoutes(app, context, sockets);
  registerFeatureRoutes(app, context);

  return {
    app,
    context,
    runnerOptions,
    async startTaskRunner(): Promise<void> {
      taskRunner = await run(runnerOptions);
    },
    async close(): Promise<void> {
      await taskRunner?.stop();
      await app.close();
      await context.pdfRenderer.stopThreads();
      listener.stopListening();
    },
  };
}
