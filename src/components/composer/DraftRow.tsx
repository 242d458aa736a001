import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import TruncatedText from '@/components/ui/TruncatedText';
import { useServices } from '@/contexts/ServicesContext';
import { useConfirmDiscardDraft } from '@/hooks/composer/useConfirmDiscardDraft';
import { useDraftPublication } from '@/hooks/composer/useDraftPublication';
import { useCanWrite } from '@/hooks/session/useCanWrite';
import { useErrorMessage } from '@/i18n/errorMessages';
import { useFormatters } from '@/i18n/useFormatters';
import { getDraftPhotoUri } from '@/services/drafts/draftMedia';
import { getDraftKind, type PostDraft } from '@/services/drafts/postDraft';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';

/** Opens the draft. An unsent draft offers Retry, and any other can be discarded. */
export default function DraftRow({ draft }: { draft: PostDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore } = useServices();
  const { formatRelativeAge } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const canWrite = useCanWrite();
  const confirmDiscard = useConfirmDiscardDraft();
  const { publish, isPublishing } = useDraftPublication(draft.id);
  const kind = getDraftKind(draft);
  const [coverPhoto] = draft.photos;
  const title = draft.values.title.trim() || t('composer.untitled');

  function getStatus(): { label: string; color: ColorName } {
    if (isPublishing) return { label: t(`composer.${kind}.sending`), color: 'primary' };
    if (draft.isUnsent) return { label: t(`composer.${kind}.unsent`), color: 'error' };
    const age = formatRelativeAge(draft.updatedAt);
    return { label: t(`composer.${kind}.draftAge`, { age }), color: 'onSurfaceVariant' };
  }

  const status = getStatus();
  return (
    <View style={styles.row}>
      <AppPressable
        accessibilityLabel={joinAccessibilityLabel(title, status.label)}
        onPress={() => router.navigate(`/compose?draftId=${draft.id}`)}
        style={styles.content}
      >
        <View style={styles.cover}>
          {coverPhoto ? (
            <Image
              source={getDraftPhotoUri(fileStore, coverPhoto)}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <AppIcon name="draft" color="primary" />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="label" color={status.color}>
            {status.label}
          </AppText>
          <TruncatedText variant="headline" lineCount={2}>
            {title}
          </TruncatedText>
        </View>
      </AppPressable>
      {draft.isUnsent ? (
        <Button
          isCompact
          variant="secondary"
          label={t('composer.retry')}
          isLoading={isPublishing}
          isDisabled={!canWrite}
          onPress={() => publish(draft, (error) => showToast(getErrorMessage(error)))}
        />
      ) : (
        <IconButton
          variant="plain"
          icon="delete"
          label={joinAccessibilityLabel(t(`composer.${kind}.discard`), title)}
          onPress={() => confirmDiscard(draft)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  cover: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
