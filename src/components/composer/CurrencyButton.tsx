import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { removeDuplicates } from '@domain/arrays';
import { CURRENCY_CODES, getCountryCurrency } from '@domain/currency';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import SectionLabel from '@/components/ui/SectionLabel';
import SelectableChip from '@/components/ui/SelectableChip';
import Sheet from '@/components/ui/Sheet';
import { spacing } from '@/theme/spacing';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP'];

type Props = { value: string; countryCode: string; onChange: (currency: string) => void };

export default function CurrencyButton({ value, countryCode, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('composer.currency.title');
  const suggestedCodes = removeDuplicates([getCountryCurrency(countryCode), ...COMMON_CURRENCIES]);
  const otherCodes = CURRENCY_CODES.filter((code) => !suggestedCodes.includes(code));

  function selectCurrency(currency: string): void {
    onChange(currency);
    setIsSheetVisible(false);
  }

  function renderChips(codes: string[]): ReactElement {
    return (
      <View style={styles.grid}>
        {codes.map((code) => (
          <View key={code} style={styles.cell}>
            <SelectableChip
              role="radio"
              label={code}
              isSelected={code === value}
              onPress={() => selectCurrency(code)}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <AppPressable
        accessibilityLabel={joinAccessibilityLabel(title, value)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <AppText variant="subheadBold" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {value}
        </AppText>
        <AppIcon name="chevronDown" size={18} color="primary" />
      </AppPressable>
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        detail={value}
        onClose={() => setIsSheetVisible(false)}
      >
        {renderChips(suggestedCodes)}
        <SectionLabel label={t('composer.currency.others')} style={styles.sectionLabel} />
        {renderChips(otherCodes)}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { minWidth: '25%', paddingHorizontal: spacing.xs },
  sectionLabel: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
