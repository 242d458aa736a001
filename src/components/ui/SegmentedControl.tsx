import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { playSelectionHaptic } from '@/utils/haptics';
import { joinAccessibilityLabel } from './accessibility';
import AppPressable from './AppPressable';
import AppText from './AppText';
import CountBadge from './CountBadge';

const MAX_OPTIONS_WITH_LARGE_LABELS = 3;

type Props<T> = {
  options: readonly { value: T; label: string; count?: number }[];
  value: T;
  onChange: (value: T) => void;
  /** 'tab' switches the content below it; 'radio' sets a form value. */
  role?: 'tab' | 'radio';
};

/** The track scrolls horizontally when large text or long labels exceed its width. */
export default function SegmentedControl<T extends string | number>({
  options,
  value,
  onChange,
  role = 'tab',
}: Props<T>): ReactElement {
  const styles = useStyles();
  const labelVariant = options.length > MAX_OPTIONS_WITH_LARGE_LABELS ? 'footnote' : 'subheadBold';

  function selectValue(nextValue: T): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <ScrollView
      horizontal
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role={role}
            accessibilityLabel={joinAccessibilityLabel(option.label, option.count)}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant={labelVariant} color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
                {option.label}
              </AppText>
              <CountBadge count={option.count ?? 0} />
            </View>
          </AppPressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceVariant,
  },
  segments: { flexGrow: 1 },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 1px 3px rgba(10, 18, 32, 0.16)',
  },
}));
