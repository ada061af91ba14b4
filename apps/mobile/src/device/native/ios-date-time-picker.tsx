import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from '../device-services';
import { buildPickerDates, formatPickerValue } from './picker-values';

function PickerForm(props: DateTimePickerProps): ReactNode {
  const { mode, onPick } = props;
  const { scheme, colors } = useTheme();
  const { value: initialDate, ...limits } = buildPickerDates(props);
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <NativeDateTimePicker
        {...limits}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        themeVariant={scheme}
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onPick(formatPickerValue(mode, date))} />
    </>
  );
}

/** A new `title` or `mode` swaps the content, because iOS cannot present a sheet while another is closing. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, onDismiss } = props;
  return (
    <Sheet title={title} onClose={onDismiss}>
      <PickerForm key={`${mode}/${title}`} {...props} />
    </Sheet>
  );
}
