import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SkeletonAvatarRow from './SkeletonAvatarRow';
import SkeletonGroup from './SkeletonGroup';

export default function ProfileRowsSkeleton({ rowCount = 7 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup gap={0}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonAvatarRow />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
