import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/spacing';
import Card from './Card';
import FieldMessage from './FieldMessage';
import SectionLabel from './SectionLabel';

type Props = { title?: string; hint?: string; children: ReactNode };

/** A labelled card with a divider between its direct children. */
export default function ListSection({ title, hint, children }: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.section}>
      {!!title && <SectionLabel label={title} />}
      <Card hasPadding={false}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && styles.separated}>{row}</View>
        ))}
      </Card>
      <FieldMessage hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  separated: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
