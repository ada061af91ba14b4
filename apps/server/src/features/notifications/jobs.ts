import { checkPushReceiptsJob } from './check-push-receipts';
import { sendPushJob } from './enqueue-push';

export const NOTIFICATION_JOBS = [sendPushJob, checkPushReceiptsJob];
