import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { playSelectionHaptic } from '@/utils/haptics';
import AppPressable from './AppPressable';
import Tag from './Tag';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
};

export default function SelectableChip({
  label,
  isSelected,
  onPress,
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
        icon={isSelected ? 'check' : undefined}
        style={styles.capsule}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  capsule: { minHeight: 36 },
});
