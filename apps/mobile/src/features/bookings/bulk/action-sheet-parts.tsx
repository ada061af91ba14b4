import type { BulkResult } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import type { BulkTarget } from './bulk-rules';

export interface ActionSheetProps extends BulkTarget {
  onFinish: (result: BulkResult) => void;
  onClose: () => void;
}

/** Joins the non-empty `sentences` into one paragraph, aligned with the sheet's title. */
export function SheetNote({ sentences }: { sentences: string[] }): ReactNode {
  return (
    <Text color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
