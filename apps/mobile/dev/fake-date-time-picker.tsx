import { useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../src/device/device-services';
import { Button } from '../src/ui/button';
import { Sheet } from '../src/ui/sheet';
import { TextField } from '../src/ui/text-field';

/** Takes the value as text, where the phone shows its native picker. */
export function FakeDateTimePicker({ mode, title, value, onPick, onDismiss }: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <TextField label={mode === 'date' ? 'Date (YYYY-MM-DD)' : 'Time (HH:mm)'} value={text} onChangeText={setText} />
      <Button label="Set" onPress={() => onPick(text)} />
    </Sheet>
  );
}
