import { createContext, useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Enough for a field's error, or a result's range bar. */
const ROOM_BELOW = 40;
const ROOM_ABOVE = 16;

/** Scrolls a part of the form into view, for parts that hold no field to focus. */
export const ShowInForm = createContext<(part: View | null) => void>(() => undefined);

/** Keeps the focused field in view as the keyboard or a footer takes its room. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const scrolled = useRef(0);

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      const least = y + height + ROOM_BELOW - layout.height;
      if (least > scrolled.current) scroller.current?.scrollTo({ y: least });
    });
  }

  function show(part: View | null): void {
    scroller.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_left, top) =>
        part?.measureInWindow((_x, y) =>
          scroller.current?.scrollTo({ y: scrolled.current + y - top - ROOM_ABOVE }),
        ),
      );
  }

  // Android and browsers follow the focus themselves.
  const following = Platform.OS === 'ios' && { innerViewRef: content, onLayout: reveal };
  return (
    <ShowInForm value={show}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y)}
        {...following}
        {...props}
      />
    </ShowInForm>
  );
}
