import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@domain/post';
import { calculateDiscountedPrice } from '@domain/price';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import Tag from '@/components/ui/Tag';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/spacing';

type Props = {
  post: Pick<Post, 'price' | 'currency' | 'priceUnit' | 'discountPct'>;
  /** The size for the post's own screen, which also shows the discount as a tag. */
  isLarge?: boolean;
};

/** Renders nothing for a post without a price. */
export default function PostPrice({ post, isLarge = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { price, currency, priceUnit, discountPct } = post;
  if (price === null) return null;

  const hasDiscount = discountPct !== null;
  const originalPrice = formatPrice(price, currency);
  const finalPrice = formatPrice(calculateDiscountedPrice(price, discountPct ?? 0), currency);
  const unit = priceUnit && t(`catalog.priceUnit.${priceUnit}`);
  const discountLabel = hasDiscount ? t('posts.discountFrom', { discountPct, originalPrice }) : '';

  return (
    <View
      accessible
      accessibilityLabel={joinAccessibilityLabel(finalPrice, unit, discountLabel)}
      style={styles.row}
    >
      <AppText variant={isLarge ? 'title' : 'heading'} color={isLarge ? 'primary' : 'onSurface'}>
        {finalPrice}
      </AppText>
      {hasDiscount && (
        <AppText variant="subhead" color="onSurfaceVariant" style={styles.originalPrice}>
          {originalPrice}
        </AppText>
      )}
      {!!unit && (
        <AppText variant="subhead" color="onSurfaceVariant">
          {unit}
        </AppText>
      )}
      {hasDiscount && isLarge && <Tag tone="primary" label={`−${discountPct}%`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  originalPrice: { textDecorationLine: 'line-through' },
});
