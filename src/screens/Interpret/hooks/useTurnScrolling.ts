import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';

import { spacing } from '../../../constants/theme';

/**
 * Keeps the selected bubble at the bottom of the list. When it is taller than the list, its anchor
 * (the part that this half's person reads) starts at the top instead.
 */
export function useTurnScrolling() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const bubbleRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function measureInContent(ref: RefObject<View | null>, onMeasured: (top: number, bottom: number) => void) {
    if (!contentRef.current) return;
    ref.current?.measureLayout(contentRef.current, (_x, y, _width, height) => onMeasured(y, y + height));
  }

  function scrollToSelectedTurn() {
    measureInContent(bubbleRef, (_top, bubbleBottom) =>
      measureInContent(anchorRef, (anchorTop) => {
        const y = Math.min(bubbleBottom - viewportHeightRef.current, anchorTop - spacing.xs);
        scrollViewRef.current?.scrollTo({ y: Math.max(y, 0), animated: false });
      }),
    );
  }

  function handleViewportLayout(event: LayoutChangeEvent) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToSelectedTurn();
  }

  return { scrollViewRef, contentRef, bubbleRef, anchorRef, scrollToSelectedTurn, handleViewportLayout };
}
