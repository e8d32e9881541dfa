import { useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type LayoutChangeEvent, type ScrollView } from 'react-native';

/** The space that a field's hint or error takes below its input. */
const MESSAGE_HEIGHT = 44;

type ScrollViewHandle = ComponentRef<typeof ScrollView>;

type ScrollViewProps = {
  ref: RefObject<ScrollViewHandle | null>;
  keyboardShouldPersistTaps: 'handled';
  onLayout: (event: LayoutChangeEvent) => void;
  onFocus: () => void;
};

/**
 * Returns the props of a form's scroll view. They center the focused input and its message when the
 * keyboard shrinks the view, and when the focus moves. The platforms reveal only the caret.
 */
export function useFocusedInputScroll(): ScrollViewProps {
  const ref = useRef<ScrollViewHandle>(null);
  const viewportHeightRef = useRef(0);

  function centerFocusedInput(): void {
    const contentView = ref.current?.getInnerViewRef();
    if (!contentView) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentView,
      (_left, top, _width, height) => {
        const freeHeight = Math.max(0, viewportHeightRef.current - height - MESSAGE_HEIGHT);
        ref.current?.scrollTo({ y: Math.max(0, top - freeHeight / 2), animated: false });
      },
    );
  }

  return {
    ref,
    keyboardShouldPersistTaps: 'handled',
    onLayout({ nativeEvent: { layout } }) {
      const hasShrunk = layout.height < viewportHeightRef.current;
      viewportHeightRef.current = layout.height;
      if (hasShrunk) centerFocusedInput();
    },
    onFocus() {
      if (Keyboard.isVisible()) centerFocusedInput();
    },
  };
}
