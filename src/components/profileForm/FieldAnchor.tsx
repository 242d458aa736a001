import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfileFieldName } from '@domain/profileFormValues';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { spacing } from '@/theme/spacing';

type RegisterAnchor = (name: ProfileFieldName, view: View | null) => void;

export const FieldAnchorContext = createContext<RegisterAnchor | null>(null);

type Props = { name: ProfileFieldName; children: ReactNode };

/** Marks the position that the form scrolls to when the field `name` has the first error. */
export default function FieldAnchor({ name, children }: Props): ReactElement {
  const registerAnchor = useRequiredContext(FieldAnchorContext, 'FieldAnchorContext');
  return (
    <View
      testID={`field-${name}`}
      collapsable={false}
      ref={(view) => registerAnchor(name, view)}
      style={styles.anchor}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ anchor: { gap: spacing.sm } });
