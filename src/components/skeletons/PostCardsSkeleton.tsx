import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import { spacing } from '@/theme/spacing';
import SkeletonAvatarRow from './SkeletonAvatarRow';
import SkeletonBlock from './SkeletonBlock';
import SkeletonGroup from './SkeletonGroup';

export default function PostCardsSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonAvatarRow />
          <SkeletonBlock width="75%" height={20} />
          <SkeletonBlock height={12} />
          <SkeletonBlock width="55%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
