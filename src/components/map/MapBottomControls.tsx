import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import { useTabBarInset } from '@/components/ui/tabBarLayout';
import { useSearchArea } from '@/contexts/SearchAreaContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, useScreenGutter } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';

/**
 * The map draws its provider's logo above its bottom inset, and the provider's terms forbid covering
 * it. The inset cannot follow a card's height: on Android, changing it cancels a camera animation.
 */
const PROVIDER_LOGO_HEIGHT = 32;

type Props = {
  hasZoomHint: boolean;
  onLocate: () => void;
  /** A card, below the buttons. */
  children: ReactNode;
};

export default function MapBottomControls({
  hasZoomHint,
  onLocate,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarInset() + PROVIDER_LOGO_HEIGHT;
  const gutter = useScreenGutter();
  const { isLocating } = useSearchArea();
  return (
    <View
      testID="map-bottom-controls"
      style={[styles.controls, { bottom, left: gutter, right: gutter }]}
    >
      <View style={styles.row}>
        <View style={styles.hintSlot}>
          {hasZoomHint && (
            <View accessible role="alert" style={styles.hint}>
              <AppText variant="footnote" color="onInverseSurface" align="center">
                {t('map.truncated.mapHint')}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="list"
            label={t('map.showList')}
            onPress={() => router.navigate('/search')}
          />
          <IconButton
            icon="locate"
            label={t('map.locate')}
            isLoading={isLocating}
            onPress={onLocate}
          />
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { position: 'absolute', gap: spacing.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  // The margin balances the buttons, so that the hint is centred on the screen.
  hintSlot: {
    flex: 1,
    alignItems: 'center',
    marginLeft: MIN_TOUCH_SIZE + spacing.sm,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.inverseSurface,
  },
  buttons: { gap: spacing.sm },
}));
