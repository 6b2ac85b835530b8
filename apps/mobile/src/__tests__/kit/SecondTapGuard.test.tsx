import { render, screen } from "@testing-library/react-native";
import { SecondTapGuard } from "@/components/kit/layout/SecondTapGuard";

function createTarget(textContent, child) {
  const target = { textContent, contains: (other) => other === target || other === child };
  return target;
}

/** Returns whether the touch reaches `target`. It lasts 50 ms. */
function sendTouch(target, { timestamp, pageY = 100, endY = pageY }) {
  const { onStartShouldSetResponderCapture, onTouchEnd } = screen.root.props;
  const isDropped = onStartShouldSetResponderCapture({
    target,
    nativeEvent: { pageX: 0, pageY, timestamp },
  });
  onTouchEnd({ target, nativeEvent: { pageX: 0, pageY: endY, timestamp: timestamp + 50 } });
  return !isDropped;
}

beforeEach(() => render(<SecondTapGuard />));

it.each([
  { timestamp: 200, pageY: 110, isDelivered: false },
  { timestamp: 400, pageY: 110, isDelivered: true },
  { timestamp: 200, pageY: 148, isDelivered: true },
])(
  "delivers a tap on another control at $timestamp ms and $pageY pt: $isDelivered",
  ({ isDelivered, ...touch }) => {
    sendTouch(createTarget("Approve"), { timestamp: 0 });

    expect(sendTouch(createTarget("Approve"), touch)).toBe(isDelivered);
  },
);

it("drops the second tap on a control whose label has changed", () => {
  const button = createTarget("Hide");
  sendTouch(button, { timestamp: 0 });
  button.textContent = "Restore";

  expect(sendTouch(button, { timestamp: 200 })).toBe(false);
});

it("delivers every quick tap on one control, on its icon or its padding", () => {
  const icon = createTarget("");
  const button = createTarget("", icon);

  expect(
    [icon, icon, button, icon].map((target, index) =>
      sendTouch(target, { timestamp: 120 * index }),
    ),
  ).toEqual([true, true, true, true]);
});

it("counts neither a dropped tap nor a swipe as a first tap", () => {
  const touches = [
    { timestamp: 0 },
    { timestamp: 250 },
    { timestamp: 500, endY: 300 },
    { timestamp: 600, pageY: 300 },
  ];

  expect(touches.map((touch) => sendTouch(createTarget(""), touch))).toEqual([
    true,
    false,
    true,
    true,
  ]);
});
