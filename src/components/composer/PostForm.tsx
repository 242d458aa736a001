import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSeekingCategory } from '@domain/catalog';
import { hasEventDate } from '@domain/post';
import type { Profile } from '@domain/profile';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import FormScreen from '@/components/ui/FormScreen';
import YouTubeLinksField from '@/components/videos/YouTubeLinksField';
import { useAddPhotos } from '@/hooks/composer/useAddPhotos';
import { useConfirmDiscardDraft } from '@/hooks/composer/useConfirmDiscardDraft';
import { useDraftExit } from '@/hooks/composer/useDraftExit';
import { useDraftForm } from '@/hooks/composer/useDraftForm';
import { useDraftProperty } from '@/hooks/composer/useDraftProperty';
import { useDraftPublication } from '@/hooks/composer/useDraftPublication';
import { useDraftSubmission, type ComposerSection } from '@/hooks/composer/useDraftSubmission';
import { useSectionScrolling } from '@/hooks/useSectionScrolling';
import { getDraftKind, type PostDraft } from '@/services/drafts/postDraft';
import { spacing } from '@/theme/spacing';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { navigateBack } from '@/utils/navigation';
import CategoryField from './CategoryField';
import DurationField from './DurationField';
import EventDateField from './EventDateField';
import ExpiryWarning from './ExpiryWarning';
import PhotosField from './PhotosField';
import PostTextFields from './PostTextFields';
import PriceFields from './PriceFields';
import PublishFooter from './PublishFooter';
import SeekingFields from './SeekingFields';
import WhatsAppSwitch from './WhatsAppSwitch';

type Props = {
  /** The draft as it was when the composer opened. It is stored with its first change. */
  initialDraft: PostDraft;
  author: Profile;
  /** Shown above the fields, unless the draft is unsent. */
  notice?: ReactNode;
};

export default function PostForm({ initialDraft, author, notice }: Props): ReactElement {
  const { t } = useTranslation();
  const { id: draftId, editedPost } = initialDraft;
  const kind = getDraftKind(initialDraft);
  const form = useDraftForm(initialDraft);
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const isSaved = useDraftProperty(draftId, 'id') !== undefined;
  const isUnsent = useDraftProperty(draftId, 'isUnsent');
  const photoAddition = useAddPhotos(initialDraft);
  const { isPublishing, isPublished, error } = useDraftPublication(draftId);
  const { scrollRef, contentRef, registerSection, scrollToSection } =
    useSectionScrolling<ComposerSection>();
  const submitDraft = useDraftSubmission(initialDraft, form, scrollToSection);
  const confirmDiscard = useConfirmDiscardDraft();
  const isLocked = isPublishing || isPublished;
  useDraftExit(initialDraft, isPublished);

  return (
    <FormScreen
      title={t(`composer.${kind}.title`)}
      headerVariant="compact"
      navigationButton="close"
      headerActions={
        isSaved && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('composer.draftSaved')}
          </AppText>
        )
      }
      scrollRef={scrollRef}
      footer={
        <PublishFooter
          draft={initialDraft}
          authorName={author.name}
          isDisabled={photoAddition.isAdding}
          onSubmit={submitDraft}
        />
      }
    >
      <View ref={contentRef} style={[styles.sections, isLocked && styles.locked]}>
        {!isUnsent && notice}
        <CategoryField control={control} />
        <View ref={(view) => registerSection('text', view)} style={styles.sections}>
          <PostTextFields form={form} category={category} publishError={error} />
        </View>
        <View ref={(view) => registerSection('photos', view)}>
          <PhotosField draft={initialDraft} addition={photoAddition} isPublishing={isLocked} />
        </View>
        {isSeekingCategory(category) && <SeekingFields control={control} category={category} />}
        {hasEventDate(category) && (
          <View ref={(view) => registerSection('eventDate', view)} style={styles.eventDate}>
            <EventDateField form={form} isRequired={category === 'gig_event'} />
            <ExpiryWarning control={control} editedPost={editedPost} />
          </View>
        )}
        <View ref={(view) => registerSection('price', view)} testID="price-section">
          <PriceFields control={control} countryCode={author.countryCode} />
        </View>
        {!editedPost && <DurationField control={control} />}
        <View ref={(view) => registerSection('videos', view)}>
          <YouTubeLinksField control={control} name="youtubeLinks" />
        </View>
        <WhatsAppSwitch control={control} profileId={author.id} />
        {isSaved && (
          <Button
            variant="destructive"
            icon="delete"
            label={t(`composer.${kind}.discard`)}
            isDisabled={isLocked}
            onPress={() => confirmDiscard(initialDraft, navigateBack)}
          />
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  eventDate: { gap: spacing.sm },
  // A change made during an attempt would be lost when the attempt succeeds.
  locked: { pointerEvents: 'none' },
});
