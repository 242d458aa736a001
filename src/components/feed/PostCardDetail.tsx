import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppIcon from '@/components/ui/AppIcon';
import type { IconName } from '@/components/ui/icons';
import TruncatedText from '@/components/ui/TruncatedText';

type Props = { icon: IconName; text: string };

export default function PostCardDetail({ icon, text }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={20} color="onSurfaceVariant" />
      <TruncatedText variant="subhead" color="onSurfaceVariant" lineCount={2} style={styles.text}>
        {text}
      </TruncatedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
