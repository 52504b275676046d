import { type ReactElement, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing } from '../../constants/theme';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
  layout?: 'wrap' | 'scroll';
}

/** A single choice among a few short options. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactElement {
  const rowRef = useRef<ScrollView>(null);
  const visibleWidth = useWindowDimensions().width - 2 * spacing.lg;

  function scrollChipIntoView({ nativeEvent }: LayoutChangeEvent): void {
    const overflowWidth = nativeEvent.layout.x + nativeEvent.layout.width - visibleWidth;
    if (overflowWidth > 0) {
      rowRef.current?.scrollTo({ x: overflowWidth, animated: false });
    }
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout === 'wrap' && styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={option.value === value ? scrollChipIntoView : undefined}
        />
      ))}
    </View>
  );

  return layout === 'scroll' ? <ChipRow ref={rowRef}>{chips}</ChipRow> : chips;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
