import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { blockedTermSchema, MAX_BLOCKED_TERM_LENGTH } from '@domain/moderation';
import Button from '@/components/ui/Button';
import FormTextField from '@/components/ui/FormTextField';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useSetBlockedTerm } from '@/hooks/moderation/blockedTermQueries';
import { spacing } from '@/theme/spacing';

const formSchema = z.object({ term: blockedTermSchema });

export default function BlockedTermForm(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useSetBlockedTerm();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { term: '' },
  });
  const addTerm = handleSubmit(({ term }) =>
    mutate({ term, isBlocked: true }, { onSuccess: () => reset() }),
  );

  return (
    <FormTextField
      control={control}
      name="term"
      label={t('safety.moderation.termLabel')}
      hint={t('safety.moderation.termHint')}
      characterLimit={MAX_BLOCKED_TERM_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => addTerm()}
      style={styles.field}
      trailing={
        <Button
          isCompact
          variant="text"
          label={t('common.add')}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={addTerm}
          style={styles.addButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm },
  addButton: { paddingHorizontal: 0 },
});
