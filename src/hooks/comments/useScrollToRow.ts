import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type RefObject } from 'react';

/** The first scroll uses estimated heights. The second has the row's measured height. */
async function centerRow(listRef: RefObject<LegendListRef | null>, index: number): Promise<void> {
  const target = {
    index,
    viewPosition: 0.5,
    viewPositionFallback: 'start',
    animated: false,
  } as const;
  await listRef.current?.scrollToIndex(target);
  await listRef.current?.scrollToIndex(target);
}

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
    void centerRow(listRef, index);
  }, [listRef, rows, linkedRowId]);

  return (rowId) => {
    targetIdRef.current = rowId;
  };
}
