import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import ProfileTypeBadge from '@/components/ui/ProfileTypeBadge';
import type { GroupCount, MarkerAppearance } from '@/services/mapView';
import { palettes } from '@/theme/colors';
import { PROFILE_LABEL_FILL_COLORS } from '@/theme/profileColors';
import { radii } from '@/theme/radii';
import {
  CAPTION_HEIGHT,
  COUNT_GAP,
  COUNT_HEIGHT,
  DISC_SIZE,
  getCountWidth,
  getMarkerLayout,
} from './markerLayout';

type Props = { appearance: MarkerAppearance; isSelected: boolean };

function ClusterCount({ group, count }: GroupCount): ReactElement {
  const backgroundColor = PROFILE_LABEL_FILL_COLORS[group];
  return (
    <View style={[styles.count, { width: getCountWidth(count), backgroundColor }]}>
      <AppText variant="badge" color="onMedia" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

/** The native map draws it once into a bitmap, so it ignores the colour scheme and font scale. */
export default function MarkerGraphic({ appearance, isSelected }: Props): ReactElement {
  const { width, height } = getMarkerLayout(appearance, isSelected);
  return (
    // The native marker takes its size from this view, so it must not be flattened.
    <View collapsable={false} style={[styles.canvas, { width, height }]}>
      {appearance.kind === 'cluster' ? (
        <View style={styles.capsule}>
          {appearance.groupCounts.map(({ group, count }) => (
            <ClusterCount key={group} group={group} count={count} />
          ))}
        </View>
      ) : (
        <ProfileTypeBadge
          type={appearance.type}
          size={isSelected ? DISC_SIZE.selected : DISC_SIZE.regular}
          style={styles.disc}
        />
      )}
      {appearance.kind === 'own' && (
        <View style={styles.caption}>
          <AppText variant="badge" color="onMedia" allowFontScaling={false}>
            {appearance.caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

const { onMedia, inverseSurface } = palettes.light;
const boxShadow = '0 1px 4px rgba(10, 18, 32, 0.3)';

const styles = StyleSheet.create({
  canvas: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderWidth: 2, borderColor: onMedia, boxShadow },
  capsule: {
    flexDirection: 'row',
    gap: COUNT_GAP,
    padding: COUNT_GAP,
    borderRadius: radii.capsule,
    backgroundColor: onMedia,
    boxShadow,
  },
  count: {
    height: COUNT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  caption: {
    position: 'absolute',
    top: 7,
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: onMedia,
    borderRadius: radii.capsule,
    backgroundColor: inverseSurface,
  },
});
