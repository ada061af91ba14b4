import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { SearchField } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import { useHardwareBack } from '../../../ui/use-hardware-back';

const MAX_SEARCH_LENGTH = 200;

interface SearchHeaderProps {
  initialSearch: string;
  onSearch: (search: string) => void;
  onClose: () => void;
}

/** Holds the typed text itself, so that a key press does not render the list. */
export function SearchHeader({
  initialSearch,
  onSearch,
  onClose,
  children,
}: PropsWithChildren<SearchHeaderProps>): ReactNode {
  const [text, setText] = useState(initialSearch);
  const search = useDebouncedValue(text.trim());
  useEffect(() => onSearch(search), [search, onSearch]);
  useHardwareBack(onClose);

  return (
    <Column gap="md" style={styles.header}>
      <Row gap="md">
        <Column isFlexible>
          <SearchField
            aria-label="Search bookings"
            placeholder="Client or meeting"
            autoFocus={initialSearch === ''}
            maxLength={MAX_SEARCH_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </Column>
        <TextButton label="Cancel" weight="regular" onPress={onClose} />
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
