import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/spacing';
import AppText from './AppText';

/** The large faded heading above a group of TimelineEntry rows. */
export default function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="display" color="outline" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.xs } });
