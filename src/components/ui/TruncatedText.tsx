import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import AppText from './AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'numberOfLines'> & {
  /** The limit at the default text size. */
  lineCount: number;
};

/** Text in a scrolling row. Its line limit grows with the font scale, so large text hides no more. */
export default function TruncatedText({ lineCount, ...textProps }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <AppText numberOfLines={Math.ceil(lineCount * fontScale)} {...textProps} />;
}
