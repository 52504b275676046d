import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Button } from '../../src/components/common/Button';
import { TextField } from '../../src/components/common/TextField';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DD HH:mm' };

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(moment(value).format(inputFormat));
  const date = moment(text, inputFormat, true);

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          variant="accent"
          isDisabled={!date.isValid()}
          onPress={() => {
            onConfirm(date.toDate());
          }}
        />
      }
    >
      <TextField label={inputFormat} value={text} onChangeText={setText} />
    </BottomSheet>
  );
}
