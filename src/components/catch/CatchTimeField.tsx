import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { isNewEventTarget } from '../../domain/catches/catchForm';
import type { CatchFormControl } from '../../hooks/catches/useCatchForm';
import type { CatchFormSource } from '../../lib/catches/catchFormSource';
import { findRodBite } from '../../lib/catches/catchFormValues';
import { EventTimeField } from './EventTimeField';

interface CatchTimeFieldProps {
  control: CatchFormControl;
  source: CatchFormSource;
  rodId: string;
}

export function CatchTimeField({ control, source, rodId }: CatchTimeFieldProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'time' }).field;

  return (
    <EventTimeField
      session={source.session}
      baseTime={source.baseTime}
      isNewEvent={isNewEventTarget(source.target)}
      bite={findRodBite(source, rodId)}
      time={value}
      onChange={onChange}
    />
  );
}
