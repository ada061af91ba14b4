import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../device/device-services';
import { Card } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';
import type { Option } from './segmented-control';
import { Sheet } from './sheet';
import { Text } from './text';

interface SelectProps<Value> {
  label: string;
  /** Explains the setting above its options. */
  hint?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  label,
  hint,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactNode {
  const { triggerHaptic } = useDeviceServices();

  function selectOption(option: Option<Value>): void {
    triggerHaptic('selection');
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {hint && (
        <Text size="small" color="textMuted" style={{ paddingHorizontal: 4 }}>
          {hint}
        </Text>
      )}
      <Card role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon icon={Check} color="accent" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

export interface SelectRowProps<Value> extends SelectProps<Value> {
  error?: string;
  disabled?: boolean;
}

/** A row that shows its current option and opens the others in a sheet. */
export function SelectRow<Value>({ error, disabled, ...select }: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        title={select.label}
        value={select.options.find(({ value }) => value === select.value)?.label}
        error={error}
        disabled={disabled}
        onPress={openSheet}
      />
      {isOpen && <OptionSheet {...select} onClose={() => setIsOpen(false)} />}
    </>
  );
}
