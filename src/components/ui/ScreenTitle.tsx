import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import AppText from './AppText';

type Props = { title?: string; subtitle?: string };

/** The large title and summary line at the top of a screen's scrolling content. */
export default function ScreenTitle({ title, subtitle }: Props): ReactElement | null {
  if (!title) return null;
  return (
    <View style={styles.block}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="subhead" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: 2, paddingBottom: spacing.md } });
