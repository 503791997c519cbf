import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/theme/metrics';

/** How much of the previous chip stays in view beside the selected one. */
const SCROLL_MARGIN = 130;

interface TemplateChipsProps<Id extends string> {
  label: string;
  ids: readonly Id[];
  getName: (id: Id) => string;
  value: Id;
  onChange: (id: Id) => void;
}

/** A row of chips that opens scrolled to the selected one. */
export function TemplateChips<Id extends string>({
  label,
  ids,
  getName,
  value,
  onChange,
}: TemplateChipsProps<Id>) {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {ids.map((id) => (
        <View
          key={id}
          onLayout={(event) => id === value && scrollToChip(event)}
          style={styles.item}
        >
          <Chip label={getName(id)} isSelected={id === value} onPress={() => onChange(id)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  row: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
  item: { flexGrow: 1 },
});
