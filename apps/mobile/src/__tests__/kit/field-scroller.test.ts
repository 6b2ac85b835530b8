import { DeviceEventEmitter } from "react-native";
import { createFieldScroller } from "@/lib/form/field-scroller";

const VIEWPORT_TOP = 80;

let viewport;
let scroller;
let scrollViewProps;
let detachScrollView;

/** `contentTop` is measured from the start of the scrolling content. */
function createView(contentTop, height) {
  return {
    getBoundingClientRect: () => ({ top: VIEWPORT_TOP + contentTop - viewport.scrollTop, height }),
  };
}

function shrinkViewport() {
  viewport.height = 200;
  scrollViewProps.onLayout();
}

function showKeyboard() {
  DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } });
}

beforeEach(() => {
  viewport = {
    top: VIEWPORT_TOP,
    height: 500,
    scrollTop: 0,
    getBoundingClientRect: () => viewport,
  };
  scroller = createFieldScroller();
  ({ scrollViewProps } = scroller);
  detachScrollView = scrollViewProps.ref({
    getNativeScrollRef: () => viewport,
    scrollTo: ({ y }) => (viewport.scrollTop = y),
  });
});

afterEach(() => {
  detachScrollView();
  DeviceEventEmitter.emit("keyboardDidHide");
});

it.each([
  ["iOS", [shrinkViewport, showKeyboard]],
  ["Android", [showKeyboard, shrinkViewport]],
])("scrolls the focused input above the keyboard in the event order of %s", (_name, events) => {
  scrollViewProps.onFocus({ target: createView(350, 104) });
  events.forEach((emitEvent) => emitEvent());

  expect(viewport.scrollTop).toBe(350 + 104 + 32 - 200);
});

it("follows a growing input until the user drags the content", () => {
  const input = createView(350, 104);
  showKeyboard();
  shrinkViewport();
  scrollViewProps.onFocus({ target: input });
  Object.assign(input, createView(350, 152));
  scrollViewProps.onContentSizeChange();
  expect(viewport.scrollTop).toBe(350 + 152 + 32 - 200);

  scrollViewProps.onScrollBeginDrag();
  viewport.scrollTop = 0;
  scrollViewProps.onContentSizeChange();
  expect(viewport.scrollTop).toBe(0);
});

it("leaves a visible input where it is", () => {
  showKeyboard();
  viewport.scrollTop = 40;
  scrollViewProps.onFocus({ target: createView(100, 56) });

  expect(viewport.scrollTop).toBe(40);
});

it("scrolls from the focused input to the topmost error that is still shown", () => {
  showKeyboard();
  scrollViewProps.onFocus({ target: createView(1200, 104) });
  scroller.registerError(createView(600, 18));
  scroller.registerError(createView(300, 18));
  const unregisterError = scroller.registerError(createView(60, 18));
  unregisterError();

  scroller.scrollToFirstError();
  shrinkViewport();

  expect(viewport.scrollTop).toBe(300 - 120);
});
