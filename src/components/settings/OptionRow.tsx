import { useState, type ReactElement } from 'react';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value extends string | null>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
