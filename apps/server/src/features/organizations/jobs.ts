import { deleteAccountJob } from '../settings/delete-account-records';
import { transferRecordsJob } from './transfer-records';

export const ORGANIZATION_JOBS = [transferRecordsJob, deleteAccountJob];
