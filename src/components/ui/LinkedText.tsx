import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { splitTextSegments, type TextSegment } from '@domain/textSegments';
import { useOpenLink } from '@/hooks/useOpenLink';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { fontFamilies } from '@/theme/typography';
import AppText from './AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & {
  text: string;
  /** A mention stays plain text unless this returns the id of its profile. */
  getMentionedProfileId?: (handle: string) => string | undefined;
  /** A link takes the touch, so it must repeat the long press of the control around the text. */
  onLinkLongPress?: () => void;
};

/** Text that a user wrote, with its web links and @mentions tappable. */
export default function LinkedText({
  text,
  getMentionedProfileId,
  onLinkLongPress,
  ...textProps
}: Props): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();

  function getPressHandler(segment: TextSegment): (() => void) | null {
    if (segment.type === 'link') return () => openLink(segment.url);
    const profileId = segment.type === 'mention' && getMentionedProfileId?.(segment.handle);
    return profileId ? () => router.navigate(`/profile/${profileId}`) : null;
  }

  return (
    <AppText {...textProps}>
      {splitTextSegments(text).map((segment, index) => {
        const onPress = getPressHandler(segment);
        if (!onPress) return segment.text;
        const style = segment.type === 'link' ? styles.link : styles.mention;
        return (
          <Text
            key={index}
            role="link"
            onPress={onPress}
            onLongPress={onLinkLongPress}
            style={[style, textProps.color === 'onPrimary' && styles.onPrimary]}
          >
            {segment.text}
          </Text>
        );
      })}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
  mention: { color: colors.primary, fontFamily: fontFamilies.semibold },
  onPrimary: { color: colors.onPrimary },
}));
