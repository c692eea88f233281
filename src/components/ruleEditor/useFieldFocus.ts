import { useRef, type ComponentProps, type ComponentRef, type RefCallback } from 'react';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';

type Input = ComponentRef<typeof TextInput>;

interface FieldFocus {
  /** For the scroll view that contains the inputs. */
  scrollViewProps: ComponentProps<typeof ScrollView>;
  getInputRef: (field: string) => RefCallback<Input>;
  focusField: (field: string) => void;
}

/**
 * Centers the focused input in the space above the keyboard. The platforms reveal at most the
 * caret, which leaves the error message beneath the input hidden.
 */
export function useFieldFocus(): FieldFocus {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportHeight = useRef(0);
  const inputs = useRef<Record<string, Input | null>>({});

  function centerFocusedInput(): void {
    const focusedInput = Object.values(inputs.current).find(input => input?.isFocused());
    const contentView = scrollView.current?.getInnerViewRef();
    if (focusedInput && contentView) {
      focusedInput.measureLayout(contentView, (_left, top, _width, height) =>
        scrollView.current?.scrollTo({ y: top + (height - viewportHeight.current) / 2 }),
      );
    }
  }

  return {
    scrollViewProps: {
      ref: scrollView,
      onLayout: event => {
        viewportHeight.current = event.nativeEvent.layout.height;
        centerFocusedInput();
      },
      // Blurs the input, so that a later layout does not scroll back to it.
      onScrollBeginDrag: Keyboard.dismiss,
    },
    getInputRef: field => input => {
      inputs.current[field] = input;
    },
    focusField: field => {
      inputs.current[field]?.focus();
      centerFocusedInput();
    },
  };
}
