import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDeviceServices, type DateTimePickerProps } from '../device-services';
import { buildPickerDates, formatPickerValue } from './picker-values';

/** Uses the imperative API, because the library's component resets the open dialog whenever a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, onPick, onDismiss } = props;
  const { uses24HourClock } = useDeviceServices().getLocale();
  const handlePick = useEffectEvent((date: Date) => onPick(formatPickerValue(mode, date)));
  const handleDismiss = useEffectEvent(onDismiss);
  const getDialogOptions = useEffectEvent(() => ({ ...buildPickerDates(props), is24Hour: uses24HourClock }));

  // A new `title` or `mode` is a new question, such as the end time after the start time.
  useEffect(() => {
    let isCurrent = true;
    DateTimePickerAndroid.open({
      mode,
      ...getDialogOptions(),
      onValueChange: (_event, date) => handlePick(date),
      onDismiss: () => isCurrent && handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      isCurrent = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, title]);

  return null;
}
