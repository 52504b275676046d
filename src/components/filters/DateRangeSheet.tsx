import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendarDay, getDayStart, setRangeDay, type DateRange } from '../../domain/dateRange';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useServices } from '../../services/ServicesContext';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onChange: (range: DateRange) => void;
  /** Also called when a range is confirmed, before `onChange`. */
  onClose: () => void;
  /** Shown above the two dates. */
  children?: ReactNode;
}

const RANGE_ENDS = ['firstDay', 'lastDay'] as const;

/** A sheet for picking a custom range with the platform's date picker. */
export function DateRangeSheet({
  initialRange,
  onChange,
  onClose,
  children,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { DateTimePicker } = useServices();
  const [range, setRange] = useState(initialRange);
  const [editedEnd, setEditedEnd] = useState<keyof DateRange | null>(null);

  function confirmRange(): void {
    onClose();
    onChange(range);
  }

  return (
    <BottomSheet
      title={t('filters.datesTitle')}
      onClose={onClose}
      footer={<Button label={t('filters.applyDates')} onPress={confirmRange} />}
    >
      {children}
      <ListCard>
        {RANGE_ENDS.map((end) => (
          <ListRow
            key={end}
            icon="calendar-outline"
            title={t(`filters.${end}`)}
            value={formatDate(getDayStart(range[end]), 'dayWithYear')}
            hasChevron
            onPress={() => setEditedEnd(end)}
          />
        ))}
      </ListCard>
      {editedEnd && (
        <DateTimePicker
          title={t(`filters.${editedEnd}`)}
          mode="date"
          value={new Date(getDayStart(range[editedEnd]))}
          onConfirm={(date) => {
            setRange(setRangeDay(range, editedEnd, getCalendarDay(date)));
            setEditedEnd(null);
          }}
          onCancel={() => setEditedEnd(null)}
        />
      )}
    </BottomSheet>
  );
}
