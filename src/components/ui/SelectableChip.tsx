import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { playSelectionHaptic } from '@/utils/haptics';
import AppPressable from './AppPressable';
import type { IconName } from './icons';
import Tag from './Tag';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown while the chip is not selected. A selected chip shows a check mark. */
  icon?: IconName;
  role?: 'checkbox' | 'radio';
};

export default function SelectableChip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: Props): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <AppPressable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.target}
    >
      <Tag
        label={label}
        tone={isSelected ? 'primary' : 'neutral'}
        icon={isSelected ? 'check' : icon}
        style={styles.capsule}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  capsule: { minHeight: 36 },
});
