import { useState, type ReactElement } from 'react';
import {
  get,
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_VIDEOS } from '@domain/limits';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import TextField from '@/components/ui/TextField';
import { useValidationMessage } from '@/i18n/useValidationMessage';
import { spacing } from '@/theme/spacing';

type Props<TValues extends FieldValues, TOutput> = {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
};

/** Edits a field of `youtubeLinksSchema`. Focusing the field focuses its first invalid link. */
export default function YouTubeLinksField<TValues extends FieldValues, TOutput>({
  control,
  name,
}: Props<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const [hasAddedLink, setHasAddedLink] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const links: string[] = value;
  // `error` is an array of link errors, and `get` accepts only an object as its root.
  const errorMessages = links.map((_, index) =>
    getValidationMessage(get({ error }, `error.${index}.message`)),
  );
  const focusIndex = Math.max(0, errorMessages.findIndex(Boolean));

  function addLink(): void {
    setHasAddedLink(true);
    onChange([...links, '']);
  }

  return (
    <View style={styles.links}>
      {links.map((link, index) => (
        <TextField
          key={index}
          ref={index === focusIndex ? ref : undefined}
          label={t('composer.videos.link', { position: index + 1 })}
          placeholder={t('composer.videos.placeholder')}
          value={link}
          errorMessage={errorMessages[index]}
          onChangeText={(text) => onChange(links.toSpliced(index, 1, text))}
          onBlur={onBlur}
          autoFocus={hasAddedLink}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          returnKeyType="done"
          trailing={
            <IconButton
              variant="plain"
              icon="close"
              label={t('composer.videos.remove', { position: index + 1 })}
              onPress={() => onChange(links.toSpliced(index, 1))}
              style={styles.removeButton}
            />
          }
        />
      ))}
      {links.length < MAX_VIDEOS && (
        <Button
          isCompact
          variant="secondary"
          icon="video"
          label={t('composer.videos.add')}
          onPress={addLink}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.md },
  removeButton: { marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start' },
});
