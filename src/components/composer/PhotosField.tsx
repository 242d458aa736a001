import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { MAX_POST_PHOTOS } from '@domain/limits';
import { useAnnouncement } from '@/components/ui/accessibility';
import ActionMenuSheet from '@/components/ui/ActionMenuSheet';
import AppIcon from '@/components/ui/AppIcon';
import AppPressable from '@/components/ui/AppPressable';
import Banner from '@/components/ui/Banner';
import FieldMessage from '@/components/ui/FieldMessage';
import SectionLabel from '@/components/ui/SectionLabel';
import { useServices } from '@/contexts/ServicesContext';
import type { PhotoAddition } from '@/hooks/composer/useAddPhotos';
import { useDraftProperty } from '@/hooks/composer/useDraftProperty';
import { usePhotoActions } from '@/hooks/composer/usePhotoActions';
import { getDraftPhotoUri } from '@/services/drafts/draftMedia';
import type { DraftPhoto, PostDraft } from '@/services/drafts/postDraft';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useScreenGutter } from '@/theme/layout';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import { useThemeColors } from '@/theme/useThemeColors';
import PhotoTile from './PhotoTile';

const MIN_TILE_SIZE = 76;

/** The size at which a whole number of tiles fills a row. */
function useTileSize(): number {
  const rowWidth = useWindowDimensions().width - 2 * useScreenGutter() + spacing.sm;
  const columnCount = Math.floor(rowWidth / (MIN_TILE_SIZE + spacing.sm));
  return Math.floor(rowWidth / columnCount) - spacing.sm;
}

type Props = { draft: PostDraft; addition: PhotoAddition; isPublishing: boolean };

export default function PhotosField({ draft, addition, isPublishing }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const { fileStore } = useServices();
  const photos = useDraftProperty(draft.id, 'photos') ?? draft.photos;
  const isUnsent = useDraftProperty(draft.id, 'isUnsent');
  const getPhotoActions = usePhotoActions(draft, photos);
  const [menu, setMenu] = useState({ photoIndex: 0, isVisible: false });
  const tileSize = useTileSize();
  const tileStyle = [styles.tile, { width: tileSize, height: tileSize }];
  const menuPhoto = photos[menu.photoIndex];
  const notice = addition.notices.join(' ');
  useAnnouncement(notice);

  function getPhotoLabel(index: number): string {
    return t('composer.photos.position', { position: index + 1, total: photos.length });
  }

  function getVisibleStatus({ status }: DraftPhoto): DraftPhoto['status'] | undefined {
    if (!isUnsent) return undefined;
    const wasInterruptedByRestart = status === 'uploading' && !isPublishing;
    return wasInterruptedByRestart ? 'failed' : status;
  }

  return (
    <View style={styles.field}>
      <SectionLabel
        label={t('composer.photos.label')}
        detail={`${photos.length} / ${MAX_POST_PHOTOS}`}
      />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            uri={getDraftPhotoUri(fileStore, photo)}
            label={getPhotoLabel(index)}
            isCover={index === 0}
            status={getVisibleStatus(photo)}
            actions={getPhotoActions(photo)}
            isDisabled={isPublishing}
            onPress={() => setMenu({ photoIndex: index, isVisible: true })}
            style={tileStyle}
          />
        ))}
        {Array.from({ length: addition.pendingCount }, (_, index) => (
          <View key={index} style={tileStyle}>
            <ActivityIndicator
              accessibilityLabel={t('composer.photos.preparing')}
              color={colors.onSurfaceVariant}
            />
          </View>
        ))}
        {photos.length + addition.pendingCount < MAX_POST_PHOTOS && (
          <AppPressable
            accessibilityLabel={t('composer.photos.add')}
            disabled={isPublishing || addition.isAdding}
            onPress={addition.addPhotos}
            style={[tileStyle, styles.addTile]}
          >
            {addition.isAdding ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <AppIcon name="addPhoto" size={26} color="primary" />
            )}
          </AppPressable>
        )}
      </View>
      {photos.length > 0 && <FieldMessage hint={t('composer.photos.hint')} />}
      {notice !== '' && (
        <Banner
          tone="warning"
          message={notice}
          action={{ label: t('common.ok'), onPress: addition.clearNotices }}
        />
      )}
      <ActionMenuSheet
        isVisible={menu.isVisible}
        title={getPhotoLabel(menu.photoIndex)}
        actions={menuPhoto ? getPhotoActions(menuPhoto) : []}
        onClose={() => setMenu({ ...menu, isVisible: false })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceVariant,
  },
  addTile: { backgroundColor: colors.primaryContainer },
}));
