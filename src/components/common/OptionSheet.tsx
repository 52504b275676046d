import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { RadioRow } from './RadioRow';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
  /** Also called when an option is picked, before `onChange`. */
  onClose: () => void;
}

/** A sheet for picking one option from a list. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function pickOption(pickedValue: Value): void {
    onClose();
    onChange(pickedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, optionIndex) => (
          <Fragment key={String(option.value)}>
            {optionIndex > 0 && <Divider />}
            <RadioRow
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => pickOption(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}
