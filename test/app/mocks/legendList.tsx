import { Fragment, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

export const listCommands = {
  getState: jest.fn(() => ({ isFollowingEnd: true })),
  scrollToEnd: jest.fn(),
  scrollToIndex: jest.fn(),
  scrollToOffset: jest.fn(),
};

/** Legend List renders no rows without layout events, which Jest lacks. This renders every row. */
export function LegendList({
  ref,
  data,
  keyExtractor,
  renderItem,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  ...scrollProps
}) {
  useImperativeHandle(ref, () => listCommands);
  return (
    <ScrollView testID="list" {...scrollProps}>
      {ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {ListFooterComponent}
    </ScrollView>
  );
}
