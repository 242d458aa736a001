import type { ReactElement, ReactNode } from 'react';
import Card from '@/components/ui/Card';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { getFloatingStyle } from '@/theme/elevation';
import { spacing } from '@/theme/spacing';

export default function FloatingCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <Card style={styles.card}>{children}</Card>;
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, boxShadow: getFloatingStyle(colors).boxShadow },
}));
