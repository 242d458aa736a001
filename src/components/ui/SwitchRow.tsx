import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useThemeColors } from '@/theme/useThemeColors';
import { playSelectionHaptic } from '@/utils/haptics';
import ListRow, { type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled' | 'hasPadding'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control, because the native switch is smaller than a touch target. */
export default function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const colors = useThemeColors();

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={toggleValue}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.primary, false: colors.outline }}
            thumbColor={colors.onMedia}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
