import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findBlockedTerm } from '@domain/blockedTerms';
import type { PostCategory } from '@domain/catalog';
import { AppError } from '@domain/errors';
import { MAX_POST_BODY_LENGTH, MAX_POST_TITLE_LENGTH } from '@domain/limits';
import type { PostFormValues } from '@domain/postSchema';
import FormTextField from '@/components/ui/FormTextField';
import { useErrorMessage } from '@/i18n/errorMessages';

type Props = { form: UseFormReturn<PostFormValues>; category: PostCategory; publishError: unknown };

export default function PostTextFields({ form, category, publishError }: Props): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { control, setFocus } = form;
  const [title, body] = useWatch({ control, name: ['title', 'body'] });
  const blockedTerm = publishError instanceof AppError ? publishError.details.term : undefined;

  /** The server's refusal stays beside a field for as long as its text has the term. */
  function getBlockedTermMessage(text: string): string | undefined {
    const hasTerm = blockedTerm !== undefined && findBlockedTerm(text, [blockedTerm]) !== null;
    return hasTerm ? getErrorMessage(publishError) : undefined;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('composer.title')}
        placeholder={t(`composer.titlePlaceholder.${category}`)}
        characterLimit={MAX_POST_TITLE_LENGTH}
        errorMessage={getBlockedTermMessage(title)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('composer.body')}
        placeholder={t(`composer.bodyPlaceholder.${category}`)}
        characterLimit={MAX_POST_BODY_LENGTH}
        errorMessage={getBlockedTermMessage(body)}
        multiline
      />
    </>
  );
}
