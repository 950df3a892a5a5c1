import type { App } from '../http/App';
import type { ServerContext } from '../ServerContext';
import type { Task } from '../tasks/Task';
import { registerAccountRoutes } from './account/routes';
import { registerAssetRoutes } from './assets/routes';
import { deleteExpiredCredentialsTask } from './auth/deleteExpiredCredentials';
import { registerAuthRoutes } from './auth/routes';
import { sendPasswordCodeTask } from './auth/sendPasswordCode';
import { registerCheckRoutes } from './checks/routes';
import { registerHealthRoutes } from './health/routes';
import { registerPlanningRoutes } from './planning/routes';
import { registerProjectRoutes } from './projects/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerUserRoutes } from './users/routes';

export const tasks: Task[] = [deleteExpiredCredentialsTask, sendPasswordCodeTask];

export function registerFeatureRoutes(app: App, context: ServerContext): void {
  registerAccountRoutes(app, context);
  registerAssetRoutes(app, context);
  registerAuthRoutes(app, context);
  registerCheckRoutes(app, context);
  registerHealthRoutes(app, context);
  registerPlanningRoutes(app, context);
  registerProjectRoutes(app, context);
  registerSyncRoutes(app, context);
  registerUserRoutes(app, context);
}
