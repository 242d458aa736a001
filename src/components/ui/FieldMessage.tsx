import type { ReactElement } from 'react';
import { useAnnouncement } from './accessibility';
import AppText from './AppText';

type Props = { errorMessage?: string; hint?: string };

/** The line under a form control: `errorMessage`, which is announced, or else `hint`. */
export default function FieldMessage({ errorMessage, hint }: Props): ReactElement | null {
  useAnnouncement(errorMessage);
  if (errorMessage)
    return (
      <AppText role="alert" variant="caption" color="error">
        {errorMessage}
      </AppText>
    );
  if (hint)
    return (
      <AppText variant="caption" color="onSurfaceVariant">
        {hint}
      </AppText>
    );
  return null;
}
