import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../services/dateTimePicker';

/** Android has no combined picker, so 'datetime' opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  // The time dialog has no minimum or maximum, so callers validate the result.
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      onValueChange: (_event, dateTime) => {
        onConfirm(dateTime);
      },
      onDismiss: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    const handleDate = mode === 'date' ? onConfirm : openTimeDialog;
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => {
        handleDate(date);
      },
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDateDialog();
  }, []);

  return null;
}
