import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/spacing';

type Props = { title?: string; text: string; numberOfLines?: number };

/** A copy of reported or hidden text. Its links are not tappable, since they may be harmful. */
export default function QuotedContent({ title, text, numberOfLines }: Props): ReactElement | null {
  const styles = useStyles();
  if (!title && !text) return null;
  return (
    <View style={styles.quote}>
      {!!title && <AppText variant="subheadBold">{title}</AppText>}
      {!!text && (
        <AppText variant="subhead" numberOfLines={numberOfLines}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    gap: 2,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.outlineVariant,
  },
}));
