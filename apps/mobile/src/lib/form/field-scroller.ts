import { createContext, type RefCallback } from "react";
import { Keyboard, type HostInstance, type ScrollView, type ScrollViewProps } from "react-native";

type FieldView = Pick<HostInstance, "getBoundingClientRect">;
type Margins = { above: number; below: number };

/** Room for an input's floating label, and for its hint or error. */
const INPUT_MARGINS: Margins = { above: 12, below: 32 };
/** Room for the field that an error text belongs to. */
const ERROR_MARGINS: Margins = { above: 120, below: 16 };

export type FieldScroller = {
  scrollViewProps: ScrollViewProps & { ref: RefCallback<ScrollView> };
  registerError: RefCallback<FieldView>;
  scrollToFirstError: () => void;
};

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/** Scrolls as little as shows the topmost of `views`. The margins shrink to fit the viewport. */
function scrollIntoView(scrollView: ScrollView, views: FieldView[], margins: Margins): void {
  const viewportView = scrollView.getNativeScrollRef();
  if (!viewportView) return;
  const viewport = viewportView.getBoundingClientRect();
  const { top, height } = views
    .map((view) => view.getBoundingClientRect())
    .reduce((topmost, rect) => (rect.top < topmost.top ? rect : topmost));
  const topAlignedOffset = viewportView.scrollTop + top - viewport.top;
  const spareHeight = Math.max(0, viewport.height - height);
  const marginScale = Math.min(1, spareHeight / (margins.above + margins.below));
  const minOffset = topAlignedOffset - spareHeight + margins.below * marginScale;
  const maxOffset = topAlignedOffset - margins.above * marginScale;
  const y = Math.max(0, minOffset, Math.min(viewportView.scrollTop, maxOffset));
  if (y !== viewportView.scrollTop) scrollView.scrollTo({ y });
}

/** Keeps a scroll view's focused input above the keyboard, and scrolls to its first invalid field. */
export function createFieldScroller(): FieldScroller {
  const errorViews = new Set<FieldView>();
  let scrollView: ScrollView | null = null;
  /** The focused input, until the user or an error scrolls away from it. */
  let trackedInput: FieldView | null = null;

  function scrollToTrackedInput(): void {
    // A browser reports no keyboard, and scrolls to a focused element itself.
    if (scrollView && trackedInput && Keyboard.isVisible())
      scrollIntoView(scrollView, [trackedInput], INPUT_MARGINS);
  }

  function trackInput(input: FieldView | null): void {
    trackedInput = input;
    scrollToTrackedInput();
  }

  return {
    scrollViewProps: {
      ref(instance) {
        scrollView = instance;
        // iOS resizes the viewport before the keyboard counts as visible, and Android afterwards.
        const subscription = Keyboard.addListener("keyboardDidShow", scrollToTrackedInput);
        return () => subscription.remove();
      },
      onLayout: scrollToTrackedInput,
      onContentSizeChange: scrollToTrackedInput,
      // Focus events bubble up from every input.
      onFocus: ({ target }) => trackInput(target),
      onBlur: ({ target }) => target === trackedInput && trackInput(null),
      onScrollBeginDrag: () => trackInput(null),
    },

    registerError(view) {
      if (!view) return;
      errorViews.add(view);
      return () => void errorViews.delete(view);
    },

    scrollToFirstError() {
      if (!scrollView || errorViews.size === 0) return;
      trackInput(null);
      scrollIntoView(scrollView, [...errorViews], ERROR_MARGINS);
    },
  };
}
