import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportedContent } from '@domain/moderation';
import QuotedContent from '@/components/safety/QuotedContent';
import AvatarRow from '@/components/ui/AvatarRow';

type Props = { content: ReportedContent | null; numberOfLines?: number };

/** The author and the text as they were when reported. */
export default function ReportedContentView({ content, numberOfLines }: Props): ReactElement {
  const { t } = useTranslation();
  // The name is blank when the profile had been deleted before the report.
  const author = content?.author.name ? content.author : null;
  return (
    <View>
      <AvatarRow profile={author} subtitle={author ? `@${author.handle}` : undefined} />
      <QuotedContent
        title={content?.title}
        text={content ? content.text : t('safety.moderation.contentErased')}
        numberOfLines={numberOfLines}
      />
    </View>
  );
}
