import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

// Leaves the end of the preceding chip visible, which shows that the row scrolls.
const SCROLL_MARGIN = 96;

/** A single-choice row of chips. It scrolls through its parent's 16 dp padding to the edges. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      const x = Math.max(selectedOffset - SCROLL_MARGIN, 0);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }
  }, [selectedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(current => ({ ...current, [option.value]: layout.x }))
          }
        >
          <Chip
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
