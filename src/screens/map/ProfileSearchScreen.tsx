import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NameSearchResults from '@/components/map/NameSearchResults';
import NearbyProfileList from '@/components/map/NearbyProfileList';
import SearchAreaCityPicker from '@/components/map/SearchAreaCityPicker';
import ScreenFrame from '@/components/ui/ScreenFrame';
import SearchField from '@/components/ui/SearchField';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useScreenGutter } from '@/theme/layout';
import { spacing } from '@/theme/spacing';

const SEGMENTS = ['profiles', 'cities'] as const;
type Segment = (typeof SEGMENTS)[number];

/** `?focus=` names the segment to open with the keyboard shown. */
export default function ProfileSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const gutter = useScreenGutter();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const [segment, setSegment] = useState<Segment>(focus === 'cities' ? 'cities' : 'profiles');
  const [text, setText] = useState('');
  const query = text.trim();
  const openCitySearch = (): void => setSegment('cities');

  function renderResults(): ReactElement {
    if (segment === 'cities') return <SearchAreaCityPicker query={query} />;
    if (query === '' || query === '@')
      return <NearbyProfileList onOpenCitySearch={openCitySearch} />;
    return <NameSearchResults query={query} onOpenCitySearch={openCitySearch} />;
  }

  return (
    <ScreenFrame
      headerContent={
        <SearchField
          label={t(`map.search.${segment}Label`)}
          value={text}
          onChangeText={setText}
          autoFocus={focus !== undefined}
          autoCapitalize="none"
        />
      }
    >
      <View style={[styles.segments, { paddingHorizontal: gutter }]}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`map.search.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {renderResults()}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
