import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../components/common/BottomSheet';
import { Button } from '../components/common/Button';
import { colors } from '../constants/theme';
import type { DateTimePickerProps } from '../services/dateTimePicker';

export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          variant="accent"
          onPress={() => {
            onConfirm(selectedDate);
          }}
        />
      }
    >
      <DateTimePicker
        {...pickerProps}
        value={selectedDate}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant="dark"
        accentColor={colors.accent}
        style={styles.picker}
        onValueChange={(_event, date) => {
          setSelectedDate(date);
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
