import { useRef, useState } from 'react';

// The Discard button and the margins, which need not come into view.
const END_OF_PAGE = 80;

/**
 * Whether the end of the note has been on screen, by scrolling or because the
 * note fits. A new `edition` of the text has to be read again.
 */
export default function useReadThrough(edition) {
  const heights = useRef({ window: 0, content: Infinity });
  const [fits, setFits] = useState(false);
  const [editionRead, setEditionRead] = useState(null);

  function measure(change) {
    const { window, content } = Object.assign(heights.current, change);
    setFits(window >= content - END_OF_PAGE);
  }

  function onScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const seen = contentOffset.y + layoutMeasurement.height;
    if (seen >= contentSize.height - END_OF_PAGE) {
      setEditionRead(edition);
    }
  }

  return {
    isRead: fits || editionRead === edition,
    scrollProps: {
      testID: 'note-page',
      onScroll,
      onLayout: event => measure({ window: event.nativeEvent.layout.height }),
      onContentSizeChange: (width, height) => measure({ content: height }),
    },
  };
}
