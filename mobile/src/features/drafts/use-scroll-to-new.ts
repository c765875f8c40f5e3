import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** New content is measured over a few frames, so its place is held in view for this long. */
const FOLLOW_MS = 800;

/** Scrolls to the first of the photos just added, or to the conversation's latest words. */
export function useScrollToNew(conversationLength: number) {
  const scroller = useRef<ScrollView>(null);
  const cardsHeight = useRef(0);
  const wanted = useRef<{ y: number | 'end'; until: number }>(null);

  function follow() {
    if (!wanted.current || Date.now() > wanted.current.until) return;
    const { y } = wanted.current;
    if (y === 'end') scroller.current?.scrollToEnd();
    else scroller.current?.scrollTo({ y });
  }

  useEffect(() => {
    if (conversationLength === 0) return;
    wanted.current = { y: 'end', until: Date.now() + FOLLOW_MS };
    follow();
  }, [conversationLength]);

  return {
    scroller,
    onContentSizeChange: follow,
    onCardsLayout({ nativeEvent }: LayoutChangeEvent) {
      cardsHeight.current = nativeEvent.layout.height;
    },
    showNewCards(afterOthers: boolean) {
      wanted.current = { y: afterOthers ? cardsHeight.current : 0, until: Date.now() + 2 * FOLLOW_MS };
    },
  };
}
