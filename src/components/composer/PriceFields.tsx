import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRICE_UNITS } from '@domain/catalog';
import { postFieldsSchema } from '@domain/postSchema';
import { calculateDiscountedPrice } from '@domain/price';
import AppText from '@/components/ui/AppText';
import ChipGroup from '@/components/ui/ChipGroup';
import FormTextField from '@/components/ui/FormTextField';
import type { PostFormControl } from '@/hooks/composer/useDraftForm';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsLargeText } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import CurrencyButton from './CurrencyButton';

const fieldSchemas = postFieldsSchema.in.shape;

type Props = { control: PostFormControl; countryCode: string };

export default function PriceFields({ control, countryCode }: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatPrice } = useFormatters();
  const [priceText, discountText] = useWatch({ control, name: ['price', 'discountPct'] });
  const currency = useController({ control, name: 'currency' }).field;
  const unit = useController({ control, name: 'priceUnit' }).field;
  const priceCents = fieldSchemas.price.safeParse(priceText).data ?? null;
  const discountPct = fieldSchemas.discountPct.safeParse(discountText).data;
  const unitOptions = PRICE_UNITS.map((value) => ({
    value,
    label: t(`catalog.priceUnit.${value}`),
  }));

  function getPriceHint(): string | undefined {
    if (priceCents === null) return undefined;
    return t('composer.price.shownAs', { price: formatPrice(priceCents, currency.value) });
  }

  function getDiscountHint(): string | undefined {
    if (!priceCents || !discountPct) return undefined;
    const discountedCents = calculateDiscountedPrice(priceCents, discountPct);
    return t('composer.price.discounted', { price: formatPrice(discountedCents, currency.value) });
  }

  return (
    <View style={styles.fields}>
      <View style={isLargeText ? styles.column : styles.row}>
        <FormTextField
          control={control}
          name="price"
          label={t('composer.price.label')}
          placeholder={t('composer.price.placeholder')}
          hint={getPriceHint()}
          inputMode="decimal"
          returnKeyType="done"
          trailing={
            <CurrencyButton
              value={currency.value}
              countryCode={countryCode}
              onChange={currency.onChange}
            />
          }
          style={!isLargeText && styles.price}
        />
        <FormTextField
          control={control}
          name="discountPct"
          label={t('composer.price.discount')}
          hint={getDiscountHint()}
          inputMode="numeric"
          returnKeyType="done"
          trailing={
            <AppText aria-hidden color="onSurfaceVariant">
              %
            </AppText>
          }
          style={!isLargeText && styles.discount}
        />
      </View>
      {!!priceCents && (
        <ChipGroup
          options={unitOptions}
          value={unit.value}
          onChange={(value) => unit.onChange(value === unit.value ? null : value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.lg },
  price: { flex: 3 },
  discount: { flex: 2 },
});
