import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Card from '@/components/ui/Card';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getFloatingStyle } from '@/theme/elevation';
import { spacing } from '@/theme/spacing';

const MAX_WINDOW_HEIGHT_RATIO = 0.42;

/** Scrolls when large text would push it over the map's top controls. */
export default function FloatingCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  return (
    <Card hasPadding={false} style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { boxShadow: getFloatingStyle(colors).boxShadow },
  content: { gap: spacing.md, padding: spacing.lg },
}));
