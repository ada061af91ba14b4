import { formatCount } from '@repo/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Contact from 'lucide-react-native/icons/contact';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../api/error-texts';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { GroupedList } from '../../../ui/grouped-list';
import { Icon } from '../../../ui/icon';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { closeScreen, ModalScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { getContactTitle, type ImportReport } from './import-report';
import type { ImportProgress } from './use-contact-import';

function ResultSummary({ report: { addedCount, alreadyPresent, skipped } }: { report: ImportReport }): ReactNode {
  const { colors } = useTheme();
  const otherCounts = [
    alreadyPresent.length > 0 && `${alreadyPresent.length} already in your clients`,
    skipped.length > 0 && `${skipped.length} skipped`,
  ].filter(Boolean);
  return (
    <Column gap="sm" style={styles.summary}>
      <View style={[styles.summaryIcon, { backgroundColor: colors.accentSoft }]}>
        <Icon icon={addedCount > 0 ? CircleCheck : Contact} size={32} color="accent" />
      </View>
      <Text role="heading" size="title" isCentered>
        {addedCount > 0 ? `${formatCount(addedCount, 'client')} added` : 'No new clients'}
      </Text>
      <Text color="textMuted" isCentered>
        {otherCounts.join(' · ') || 'Everyone you picked is now in Clients.'}
      </Text>
    </Column>
  );
}

function ImportResult({ report }: { report: ImportReport }): ReactNode {
  const groups = [
    { key: 'skipped', title: 'Skipped', items: report.skipped },
    { key: 'alreadyPresent', title: 'Already in your clients', items: report.alreadyPresent },
  ];
  return (
    <GroupedList
      header={<ResultSummary report={report} />}
      groups={groups}
      getItemKey={({ contact }) => contact.id}
      renderItem={({ contact, reason }) => (
        <ListRow
          isEmphasized
          leading={<Avatar name={getContactTitle(contact)} />}
          title={getContactTitle(contact)}
          subtitle={reason}
        />
      )}
    />
  );
}

/** The progress of an import, then its failure or its result. */
export function ImportStatus({ progress, onRetry }: { progress: ImportProgress; onRetry: () => void }): ReactNode {
  const { colors } = useTheme();
  const { selection, report, error } = progress;
  const isComplete = report.processedCount === selection.contacts.length;
  const countText = `${report.processedCount} of ${formatCount(selection.contacts.length, 'contact')} done`;

  function renderContent(): ReactNode {
    if (isComplete) return <ImportResult report={report} />;
    if (error)
      return (
        <EmptyState
          icon={CloudAlert}
          title={getErrorText(error).title}
          message={
            report.processedCount > 0 ? `${countText}. Try again to import the rest.` : getErrorText(error).message
          }
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    return (
      <EmptyState icon={Contact} title="Importing…" message={countText}>
        <ActivityIndicator aria-label="Importing" color={colors.accent} style={{ marginTop: SPACING.md }} />
      </EmptyState>
    );
  }

  return (
    <ModalScreen
      title="Import contacts"
      closeLabel="Close"
      bottomBar={isComplete && <Button label="Done" onPress={closeScreen} />}
    >
      {renderContent()}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  summaryIcon: { padding: SPACING.lg, borderRadius: 32 },
});
