import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Tag from '@/components/ui/Tag';
import VideoPoster from '@/components/videos/VideoPoster';
import type { VideoPlayerProps } from '@/services/videoPlayer';
import { spacing } from '@/theme/spacing';

const isUnavailable = new URL(window.location.href).searchParams.get('video') === 'unavailable';

/** Loads nothing from YouTube. `?video=unavailable` makes every video fail. */
export default function PreviewVideoPlayer({
  videoId,
  onUnavailable,
}: VideoPlayerProps): ReactElement {
  useEffect(() => {
    if (isUnavailable) onUnavailable();
  }, [onUnavailable]);

  return (
    <View style={styles.player}>
      <VideoPoster videoId={videoId} />
      <Tag icon="play" label="On a phone, the video plays here" />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.md },
});
