import type { ClientImportResult, ContactSkipReason } from '@repo/contracts';
import type { DeviceContact } from '../../../device/device-services';

const SKIP_REASON_TEXTS: Record<ContactSkipReason, string> = {
  missing_name: 'No name',
  name_too_long: 'The name is too long',
  invalid_email: 'The email address isn’t valid',
  invalid_phone: 'The phone number isn’t valid',
  missing_email_and_phone: 'No email or phone number',
};

const MATCH_TEXTS = { email: 'Same email address', phone: 'Same phone number' };

interface ReportEntry {
  contact: DeviceContact;
  reason: string;
}

export interface ImportReport {
  processedCount: number;
  addedCount: number;
  alreadyPresent: ReportEntry[];
  skipped: ReportEntry[];
}

export const EMPTY_REPORT: ImportReport = { processedCount: 0, addedCount: 0, alreadyPresent: [], skipped: [] };

export function getContactTitle({ name, email, phone }: DeviceContact): string {
  return name.trim() || email || phone || 'Unnamed contact';
}

export function appendBatchResult(
  report: ImportReport,
  batch: DeviceContact[],
  result: ClientImportResult,
): ImportReport {
  function createEntries(index: number, reason: string): ReportEntry[] {
    const contact = batch[index];
    return contact ? [{ contact, reason }] : [];
  }

  return {
    processedCount: report.processedCount + batch.length,
    addedCount: report.addedCount + result.addedCount,
    alreadyPresent: report.alreadyPresent.concat(
      result.alreadyPresent.flatMap(({ index, matchedBy }) => createEntries(index, MATCH_TEXTS[matchedBy])),
    ),
    skipped: report.skipped.concat(
      result.skipped.flatMap(({ index, reason }) => createEntries(index, SKIP_REASON_TEXTS[reason])),
    ),
  };
}
