import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { buildYouTubeUrl, YOUTUBE_ID_PATTERN } from '@domain/youtube';
import Button from '@/components/ui/Button';
import EmptyView from '@/components/ui/EmptyView';
import ScreenFrame from '@/components/ui/ScreenFrame';
import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useOpenLink } from '@/hooks/useOpenLink';
import { createThemedStyles } from '@/theme/createThemedStyles';

const ASPECT_RATIO = 16 / 9;
/** YouTube's minimum for an embedded player. */
const MIN_PLAYER_HEIGHT = 200;

export default function VideoScreen(): ReactElement {
  const { id: videoId } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const styles = useStyles();
  const { VideoPlayer } = useServices();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const openLink = useOpenLink();
  const [hasFailed, setHasFailed] = useState(false);
  // The id comes from a link, and the player writes it into a script.
  const isValidId = YOUTUBE_ID_PATTERN.test(videoId);
  const retryAction = {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: () => setHasFailed(false),
  } as const;

  const youTubeButton = (
    <Button
      variant="secondary"
      icon="externalLink"
      label={t('posts.video.openInYouTube')}
      onPress={() => openLink(buildYouTubeUrl(videoId))}
    />
  );
  return (
    <ScreenFrame title={t('posts.video.title')} footer={isValidId && youTubeButton}>
      {isValidId && !hasFailed ? (
        <View style={styles.backdrop}>
          <View
            style={[styles.player, { height: Math.max(width / ASPECT_RATIO, MIN_PLAYER_HEIGHT) }]}
          >
            {/* Unmounting stops the sound when a notification opens another screen. */}
            {isFocused && (
              <VideoPlayer videoId={videoId} onUnavailable={() => setHasFailed(true)} />
            )}
          </View>
        </View>
      ) : (
        <EmptyView
          icon="video"
          title={t('posts.video.unavailableTitle')}
          message={t(isOnline ? 'posts.video.unavailableMessage' : 'posts.video.offlineMessage')}
          action={isValidId ? retryAction : undefined}
        />
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
  player: { maxHeight: '100%' },
}));
