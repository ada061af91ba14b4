import { endpoints } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/button';
import { GroupedList } from '../../../ui/grouped-list';
import { Column } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { Sheet } from '../../../ui/sheet';
import { ListSkeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import { describeEmailRecipients } from '../participant-labels';
import type { ActionSheetProps } from './action-sheet-parts';
import { BulkItemRow } from './bulk-item-row';
import { listBulkItems, listFailedItems, listSucceededBookings } from './bulk-outcome';
import { describeSkipped, listRecipients } from './bulk-rules';
import { OffsetFields } from './offset-fields';
import { parseOffsetInput, type OffsetInput } from './offset-input';
import { listBookingIds, useBulkMutation, useMovePreviewQuery } from './queries';

const INITIAL_INPUT: OffsetInput = { direction: 'later', amountText: '1', unit: 'hours' };

function formatMoveLabel(movableCount: number, totalCount: number): string {
  if (movableCount === 0) return 'Move';
  const totalText = formatCount(totalCount, 'meeting');
  return movableCount === totalCount ? `Move ${totalText}` : `Move ${movableCount} of ${totalText}`;
}

export function MoveSheet({ bookings, skippedCount, onFinish, onClose }: ActionSheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [input, setInput] = useState(INITIAL_INPUT);
  const { offset, error } = useMemo(() => parseOffsetInput(input), [input]);
  const previewOffset = useDebouncedValue(offset);
  const { mutate, isIdle, isPending, reset } = useBulkMutation(endpoints.rescheduleBookings, onFinish);
  // After a timeout the move may have happened, and a new dry run would start from the moved times.
  const preview = useMovePreviewQuery(bookings, previewOffset, isIdle);

  const items = offset && preview.data ? listBulkItems(bookings, preview.data) : [];
  const movableBookings = listSucceededBookings(items);
  const isPreviewCurrent = offset === previewOffset && !preview.isPlaceholderData;
  const emailNote = movableBookings.length > 0 ? describeEmailRecipients(listRecipients(movableBookings)) : '';
  const note = [describeSkipped('reschedule', skippedCount), emailNote].filter(Boolean).join('\n');

  function changeInput(nextInput: OffsetInput): void {
    if (isPending) return;
    reset();
    setInput(nextInput);
  }

  return (
    <Sheet isFullHeight title={`Move ${formatCount(bookings.length, 'meeting')}`} onClose={onClose}>
      <Column isFlexible>
        <GroupedList
          header={<OffsetFields value={input} error={error} onChange={changeInput} />}
          groups={[
            { key: 'blocked', title: 'Can’t move', items: listFailedItems(items) },
            { key: 'movable', title: 'Will move', items: items.filter(({ failureReason }) => !failureReason) },
          ]}
          getItemKey={({ booking }) => booking.id}
          renderItem={(item) => (
            <Column style={!isPreviewCurrent && styles.outdated}>
              <BulkItemRow item={item} />
            </Column>
          )}
          emptyState={
            offset && (
              <QueryView isInline query={preview} skeleton={<ListSkeleton leading="bar" rowCounts={[3]} />}>
                {() => null}
              </QueryView>
            )
          }
        />
      </Column>
      <Column gap="sm" style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        {note !== '' && (
          <Text size="small" color="textMuted" isCentered>
            {note}
          </Text>
        )}
        <Button
          label={formatMoveLabel(movableBookings.length, bookings.length)}
          disabled={!isPreviewCurrent || movableBookings.length === 0}
          isLoading={isPending}
          onPress={() => offset && mutate({ body: { bookingIds: listBookingIds(bookings), offset } })}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.4 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
