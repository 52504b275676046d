import { useState, type ReactElement } from 'react';
import { Chip } from '../common/Chip';

interface FilterChipProps {
  label: string;
  'aria-label': string;
  /** False while the filter matches everything. */
  isActive: boolean;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** Shows the value of a filter, and opens a sheet to change it. */
export function FilterChip({
  isActive,
  renderSheet,
  ...labelProps
}: FilterChipProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        {...labelProps}
        trailingIcon="chevron-down"
        isSelected={isActive}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
