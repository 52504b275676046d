import { useState, type ReactElement } from 'react';
import type { Session } from '../../domain/records';
import { useSessionTimeFormats } from '../../hooks/session/useSessionTimeFormats';
import { useServices } from '../../services/ServicesContext';
import { ListRow } from '../common/ListRow';
import { SessionTimePicker } from './SessionTimePicker';

interface SessionTimeRowProps {
  label: string;
  session: Session;
  at: number;
  onChange: (at: number) => void;
}

export function SessionTimeRow({
  label,
  session,
  at,
  onChange,
}: SessionTimeRowProps): ReactElement {
  const { formatLocalDayTime } = useSessionTimeFormats(session);
  const { getCurrentTime } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title={label}
        value={formatLocalDayTime(at)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SessionTimePicker
          title={label}
          session={session}
          at={at}
          range={{ max: getCurrentTime() }}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
