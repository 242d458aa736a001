import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppIcon from '@/components/ui/AppIcon';
import AppText from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/icons';

type Props = { icon: IconName; text: string };

export default function PostCardDetail({ icon, text }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={20} color="onSurfaceVariant" />
      <AppText variant="subhead" color="onSurfaceVariant" numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
