import { endpoints, LIMITS, type Scope } from '@repo/contracts';
import { useState } from 'react';
import { useApi } from '../../../api/api-context';
import { invalidateResources } from '../../../api/query-client';
import { useApiMutation } from '../../../api/use-api-mutation';
import { useDeviceServices, type DeviceContact } from '../../../device/device-services';
import { appendBatchResult, EMPTY_REPORT, type ImportReport } from './import-report';

export interface ContactSelection {
  contacts: DeviceContact[];
  scope: Scope;
}

export interface ImportProgress {
  selection: ContactSelection;
  report: ImportReport;
  /** Set when a batch failed. `report` then covers the batches before it. */
  error?: unknown;
}

interface ContactImport {
  progress: ImportProgress | undefined;
  /** Pass the `report` of a failed import to resume it at the failed batch. */
  importContacts: (selection: ContactSelection, report?: ImportReport) => Promise<void>;
}

export function useContactImport(): ContactImport {
  const { queryClient } = useApi();
  const { getLocale, triggerHaptic } = useDeviceServices();
  const importBatch = useApiMutation(endpoints.importClients, { hasOwnErrorDisplay: true });
  const [progress, setProgress] = useState<ImportProgress>();

  async function importContacts(selection: ContactSelection, initialReport = EMPTY_REPORT): Promise<void> {
    const { contacts, scope } = selection;
    let report = initialReport;
    try {
      while (report.processedCount < contacts.length) {
        setProgress({ selection, report });
        const batch = contacts.slice(report.processedCount, report.processedCount + LIMITS.contactImportCount);
        const body = {
          contacts: batch.map(({ name, email, phone }) => ({ name, email, phone })),
          phoneCountry: getLocale().countryCode,
          scope,
        };
        report = appendBatchResult(report, batch, await importBatch.mutateAsync({ body }));
      }
      setProgress({ selection, report });
      triggerHaptic('success');
    } catch (error) {
      setProgress({ selection, report, error });
    }
    // Once for all batches, because the refetch downloads every client.
    await invalidateResources(queryClient, ['clients']);
  }

  return { progress, importContacts };
}
