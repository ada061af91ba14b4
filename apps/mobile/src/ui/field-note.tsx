import type { ReactNode } from 'react';
import { Text } from './text';
import { SPACING } from './theme';

/** Shows `error`, or else `hint`, below a control that has no line of its own for them. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      size="small"
      color={error ? 'danger' : 'textMuted'}
      style={{ paddingHorizontal: SPACING.xs }}
    >
      {error ?? hint}
    </Text>
  );
}
