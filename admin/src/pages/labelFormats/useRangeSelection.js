import { clamp, useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { flushSync } from 'react-dom';

const CURSOR_OFFSETS_BY_KEY = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -Infinity,
  End: Infinity,
};

/**
 * Selects a range of `itemCount` items: by dragging, by Shift with the arrow
 * keys, or by marking the first and the last item with a click or with Space.
 * `onSelect` receives each intermediate `{ start, end }`, end-exclusive.
 */
export function useRangeSelection({ itemCount, onSelect, onSelectionEnd }) {
  const [cursorIndex, setCursorIndex] = useState(0);
  // Where the selection in progress started, or null.
  const [anchorIndex, setAnchorIndex] = useState(null);

  function selectBetween(firstIndex, lastIndex) {
    setAnchorIndex(firstIndex);
    setCursorIndex(lastIndex);
    onSelect({
      start: Math.min(firstIndex, lastIndex),
      end: Math.max(firstIndex, lastIndex) + 1,
    });
  }

  function endSelection() {
    setAnchorIndex(null);
    onSelectionEnd();
  }

  function endExtendedSelection() {
    if (anchorIndex !== null && anchorIndex !== cursorIndex) {
      endSelection();
    }
  }

  function markItem(index) {
    selectBetween(anchorIndex ?? index, index);
    if (anchorIndex !== null) {
      endSelection();
    }
  }

  function moveCursor(offset, isExtending) {
    const index = clamp(cursorIndex + offset, 0, itemCount - 1);
    if (isExtending) {
      selectBetween(anchorIndex ?? cursorIndex, index);
    } else {
      setCursorIndex(index);
    }
  }

  function handleKeyDown(event) {
    if (event.key === ' ') {
      event.preventDefault();
      markItem(cursorIndex);
    } else if (event.key in CURSOR_OFFSETS_BY_KEY) {
      event.preventDefault();
      moveCursor(CURSOR_OFFSETS_BY_KEY[event.key], event.shiftKey);
    }
  }

  function dragToItem(event, index) {
    if (event.buttons === 1 && anchorIndex !== null) {
      // React defers renders after mouseenter, and mouseup reads cursorIndex.
      flushSync(() => selectBetween(anchorIndex, index));
    }
  }

  useWindowEvent('mouseup', endExtendedSelection);

  return {
    cursorIndex,
    listProps: {
      onKeyDown: handleKeyDown,
      onKeyUp: event => event.key === 'Shift' && endExtendedSelection(),
      onBlur: () => setAnchorIndex(null),
    },
    getItemProps: index => ({
      onMouseDown: event => event.button === 0 && markItem(index),
      onMouseEnter: event => dragToItem(event, index),
    }),
  };
}
