import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { useElapsedFraction } from '../../hooks/rehearsal/useElapsedFraction';
import {
  CUE_HEIGHT_SHARE,
  READING_POSITION,
} from '../practice/FollowingScrollView';

interface TallRowScrollerProps<Row> {
  listRef: RefObject<FlashListRef<Row> | null>;
  rowIndex: number;
  durationMs: number;
}

/** Scrolls through a row that overflows the viewport, over `durationMs` from when it mounts. */
export function TallRowScroller<Row>({
  listRef,
  rowIndex,
  durationMs,
}: TallRowScrollerProps<Row>): null {
  const progress = useElapsedFraction(durationMs) ?? 0;

  useEffect(() => {
    const list = listRef.current;
    const row = progress > 0 ? list?.getLayout(rowIndex) : undefined;
    if (!list || !row) {
      return;
    }
    const viewportHeight = list.getWindowSize().height;
    const offsetInRow = Math.min(
      progress * row.height - READING_POSITION * viewportHeight,
      row.height - viewportHeight,
    );
    if (offsetInRow > -CUE_HEIGHT_SHARE * viewportHeight) {
      list.scrollToOffset({
        offset: list.getFirstItemOffset() + row.y + offsetInRow,
        animated: true,
      });
    }
  }, [listRef, rowIndex, progress]);

  return null;
}
