import { useEffect, useRef, useState } from "react";
import { Platform, TextInput } from "react-native";

import { TARGET } from "~/theme";

/**
 * Gives a ScrollView's props, and whether its content `overflows`. When the keyboard shortens it,
 * the field being typed in is brought back into view: Android and browsers do that by themselves.
 */
export default function useScrollArea(news) {
  const ref = useRef(null);
  const measured = useRef({ area: 0, content: 0, offset: 0 });
  const [overflows, setOverflows] = useState(false);

  useEffect(() => {
    if (measured.current.offset > 0) ref.current?.scrollTo({ y: 0, animated: false });
  }, [news]);

  function note(change) {
    const { area, content } = Object.assign(measured.current, change);
    setOverflows(area > 0 && content > area + 1);
  }

  function revealFocusedField() {
    const reveal = (_left, top, _width, height) => {
      const { area, offset } = measured.current;
      // With room for its note below. A field taller than the area shows its start.
      const y = Math.min(top + height + TARGET - area, top);
      if (y > offset) ref.current?.scrollTo({ y });
    };
    const onAnotherScreen = () => {};
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      ref.current.getInnerViewRef(),
      reveal,
      onAnotherScreen,
    );
  }

  const props = {
    ref,
    onContentSizeChange: (_width, content) => note({ content }),
    onLayout({ nativeEvent: { layout } }) {
      const shortened = layout.height < measured.current.area;
      note({ area: layout.height });
      if (shortened && Platform.OS === "ios") revealFocusedField();
    },
    onScroll({ nativeEvent }) {
      measured.current.offset = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
  };
  return [props, overflows];
}
