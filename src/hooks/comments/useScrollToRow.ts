import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type RefObject } from 'react';

/** In points from the top of the list. It clears a floating header. */
const ROW_TOP_OFFSET = 140;

/**
 * Scrolls once to the row `linkedRowId`, and once to each row that the returned function names,
 * as soon as that row is among `rows`.
 */
export function useScrollToRow(
  listRef: RefObject<LegendListRef | null>,
  rows: readonly { id: string }[],
  linkedRowId: string | undefined,
): (rowId: string) => void {
  const targetIdRef = useRef<string>(undefined);

  useEffect(() => {
    targetIdRef.current = linkedRowId;
  }, [linkedRowId]);

  useEffect(() => {
    const index = rows.findIndex(({ id }) => id === targetIdRef.current);
    if (index === -1) return;
    targetIdRef.current = undefined;
    void listRef.current?.scrollToIndex({
      index,
      viewPosition: 0,
      viewOffset: ROW_TOP_OFFSET,
      animated: false,
    });
  }, [listRef, rows, linkedRowId]);

  return (rowId) => {
    targetIdRef.current = rowId;
  };
}
