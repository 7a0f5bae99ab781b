import { GAP } from '@Constants/layout';
import { noop } from 'es-toolkit';
import { type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  View,
} from 'react-native';

/** A scroll view that keeps the focused field visible when the keyboard makes it shorter. */
export function FormScrollView({
  isKeyboardOpen,
  ...props
}: ScrollViewProps & { isKeyboardOpen: boolean }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!isKeyboardOpen || contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top + height + 2 * GAP - layout.height) }),
      noop,
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    />
  );
}
