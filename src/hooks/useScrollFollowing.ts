import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 48;

/** Keeps a list at its end as it grows, except while the user has scrolled back. */
export function useScrollFollowing<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previous = useRef({ offset: 0, contentHeight: 0 });
  const [isFollowing, setIsFollowing] = useState(true);

  function scrollToEnd() {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const distanceToEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // Content that shrinks lowers the offset by at most the lost height; only the user lowers it more.
    const lostHeight = Math.max(0, previous.current.contentHeight - contentHeight);
    if (distanceToEnd < END_TOLERANCE) setIsFollowing(true);
    else if (offset < previous.current.offset - lostHeight) setIsFollowing(false);
    previous.current = { offset, contentHeight };
  }

  function followEnd() {
    if (isFollowing) scrollToEnd();
  }

  function resumeFollowing() {
    setIsFollowing(true);
    scrollToEnd();
  }

  return {
    listRef,
    isFollowing,
    resumeFollowing,
    scrollHandlers: { onScroll, onContentSizeChange: followEnd, onLayout: followEnd },
  };
}
