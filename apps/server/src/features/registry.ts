import type { App } from '../http/App';
import type { ServerContext } from '../ServerContext';
import type { Task } from '../tasks/Task';
import { enqueueDueErasuresTask, eraseUserTask } from './account/erasureTasks';
import { registerAccountRoutes } from './account/routes';
import { sendDeletionAlertTask } from './account/sendDeletionAlert';
import { registerAssetRoutes } from './assets/routes';
import { deleteAbandonedFilesTask } from './attachments/deleteAbandonedFiles';
import { deleteUploadChunksTask } from './attachments/deleteUploadChunks';
import { registerAttachmentRoutes } from './attachments/routes';
import { deleteExpiredCredentialsTask } from './auth/deleteExpiredCredentials';
import { registerAuthRoutes } from './auth/routes';
import { sendPasswordCodeTask } from './auth/sendPasswordCode';
import { registerChatRoutes } from './chat/routes';
import { registerCheckRoutes } from './checks/routes';
import { registerDeviationRoutes } from './deviations/routes';
import { registerDiaryRoutes } from './diary/routes';
import { registerHealthRoutes } from './health/routes';
import { fanOutInvitationsTask } from './imports/fanOutInvitations';
import { registerImportRoutes } from './imports/routes';
import { fanOutMessagePushesTask } from './notifications/fanOutMessagePushes';
import { registerNotificationRoutes } from './notifications/routes';
import { sendPushTask } from './notifications/sendPush';
import { registerPlanningRoutes } from './planning/routes';
import { deleteExpiredPositionsTask } from './positions/deleteExpiredPositions';
import { registerPositionRoutes } from './positions/routes';
import { registerProjectRoutes } from './projects/routes';
import { registerReportRoutes } from './reports/routes';
import { sendReportTask } from './reports/sendReport';
import { registerSyncRoutes } from './sync/routes';
import { detectTripsTask, resumeTripDetectionTask } from './trips/detectionTasks';
import { registerDriversLogRoutes } from './trips/driversLogRoutes';
import { registerGazetteerRoutes } from './trips/gazetteerRoutes';
import { registerOdometerRoutes } from './trips/odometerRoutes';
import { registerTripRoutes } from './trips/routes';
import { registerUserRoutes } from './users/routes';
import { registerWorkBookRoutes } from './work-book/routes';

export const tasks: Task[] = [
  fanOutInvitationsTask,
  sendReportTask,
  enqueueDueErasuresTask,
  eraseUserTask,
  sendDeletionAlertTask,
  detectTripsTask,
  resumeTripDetectionTask,
  deleteExpiredPositionsTask,
  deleteAbandonedFilesTask,
  deleteUploadChunksTask,
  fanOutMessagePushesTask,
  sendPushTask,
  deleteExpiredCredentialsTask,
  sendPasswordCodeTask,
];

export function registerFeatureRoutes(app: App, context: ServerContext): void {
  registerAccountRoutes(app, context);
  registerAssetRoutes(app, context);
  registerAttachmentRoutes(app, context);
  registerAuthRoutes(app, context);
  registerChatRoutes(app, context);
  registerCheckRoutes(app, context);
  registerDeviationRoutes(app, context);
  registerDiaryRoutes(app, context);
  registerHealthRoutes(app, context);
  registerImportRoutes(app, context);
  registerNotificationRoutes(app, context);
  registerPlanningRoutes(app, context);
  registerPositionRoutes(app, context);
  registerProjectRoutes(app, context);
  registerReportRoutes(app, context);
  registerSyncRoutes(app, context);
  registerTripRoutes(app, context);
  registerDriversLogRoutes(app, context);
  registerGazetteerRoutes(app, context);
  registerOdometerRoutes(app, context);
  registerUserRoutes(app, context);
  registerWorkBookRoutes(app, context);
}
