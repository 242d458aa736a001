import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LegalDocument } from '@domain/legal';
import AppText from '@/components/ui/AppText';
import { spacing } from '@/theme/spacing';

export default function LegalSections({ sections }: Pick<LegalDocument, 'sections'>): ReactElement {
  return (
    <View style={styles.document}>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="headline">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="subhead" color="onSurfaceVariant" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ document: { gap: spacing.xxl }, section: { gap: spacing.sm } });
