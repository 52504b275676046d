import type { ReactElement, ReactNode } from 'react';
import { ListRow } from './ListRow';
import { RadioIndicator } from './RadioIndicator';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<RadioIndicator isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
