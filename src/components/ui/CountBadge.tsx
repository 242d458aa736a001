import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

type Props = { count: number; style?: StyleProp<ViewStyle> };

/** Renders nothing for 0. The control around it includes the count in its accessibility label. */
export default function CountBadge({ count, style }: Props): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.primary,
  },
}));
