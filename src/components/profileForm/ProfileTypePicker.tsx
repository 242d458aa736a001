import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBusinessType, PROFILE_TYPES, type ProfileType } from '@domain/catalog';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import ListSection from '@/components/ui/ListSection';
import ProfileTypeBadge from '@/components/ui/ProfileTypeBadge';
import { useIsLargeText } from '@/theme/layout';
import { spacing } from '@/theme/spacing';
import { playSelectionHaptic } from '@/utils/haptics';

const PERFORMER_TYPES = PROFILE_TYPES.filter((type) => !isBusinessType(type));
const BUSINESS_TYPES = PROFILE_TYPES.filter(isBusinessType);

type Props = { onSelect: (type: ProfileType) => void };

export default function ProfileTypePicker({ onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function selectType(type: ProfileType): void {
    playSelectionHaptic();
    onSelect(type);
  }

  return (
    <>
      <View style={styles.cards}>
        {PERFORMER_TYPES.map((type) => (
          <Card
            key={type}
            accessibilityLabel={t(`catalog.profileType.${type}`)}
            accessibilityHint={t(`profileForm.type.descriptions.${type}`)}
            onPress={() => selectType(type)}
            style={[styles.card, isLargeText && styles.fullWidthCard]}
          >
            <ProfileTypeBadge type={type} size={52} style={styles.cardBadge} />
            <AppText variant="heading">{t(`catalog.profileType.${type}`)}</AppText>
            <AppText variant="subhead" color="onSurfaceVariant">
              {t(`profileForm.type.descriptions.${type}`)}
            </AppText>
          </Card>
        ))}
      </View>
      <ListSection title={t('profileForm.type.businesses')}>
        {BUSINESS_TYPES.map((type) => (
          <AppPressable
            key={type}
            accessibilityLabel={t(`catalog.profileType.${type}`)}
            accessibilityHint={t(`profileForm.type.descriptions.${type}`)}
            onPress={() => selectType(type)}
            style={styles.row}
          >
            <ProfileTypeBadge type={type} size={40} />
            <View style={styles.rowText}>
              <AppText variant="headline">{t(`catalog.profileType.${type}`)}</AppText>
              <AppText variant="subhead" color="onSurfaceVariant">
                {t(`profileForm.type.descriptions.${type}`)}
              </AppText>
            </View>
            <AppIcon name="chevronRight" size={20} color="outline" />
          </AppPressable>
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: 130, gap: 2 },
  fullWidthCard: { flexBasis: '100%' },
  cardBadge: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowText: { flex: 1 },
});
