import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent, type HostInstance } from "react-native";
import { createControlMatcher } from "@/lib/double-tap";

/** From the end of the first tap to the start of the second. */
const DOUBLE_TAP_TIMEOUT_MS = 350;
const MAX_DOUBLE_TAP_DISTANCE = 24;

type TouchPoint = Pick<GestureResponderEvent["nativeEvent"], "pageX" | "pageY" | "timestamp">;
type Tap = { end: TouchPoint; isSameControl: (target: HostInstance) => boolean };

function isNear(first: TouchPoint, second: TouchPoint): boolean {
  const distance = Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY);
  return distance <= MAX_DOUBLE_TAP_DISTANCE;
}

type SecondTapGuardProps = { children: ReactNode };

/**
 * Drops the second tap of a double tap when the first has put another control under the finger.
 * Quick taps on one control, such as a stepper, all arrive.
 */
export function SecondTapGuard({ children }: SecondTapGuardProps): ReactElement {
  const deliveredStartRef = useRef<TouchPoint | null>(null);
  const lastTapRef = useRef<Tap | null>(null);

  function shouldCaptureTouch({ nativeEvent, target }: GestureResponderEvent): boolean {
    const lastTap = lastTapRef.current;
    const isDropped =
      lastTap !== null &&
      nativeEvent.timestamp - lastTap.end.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
      isNear(lastTap.end, nativeEvent) &&
      !lastTap.isSameControl(target);
    deliveredStartRef.current = isDropped ? null : nativeEvent;
    return isDropped;
  }

  // A swipe is not a first tap: on iOS, capturing the next touch would stop it from scrolling.
  function recordTap({ nativeEvent, target }: GestureResponderEvent): void {
    if (deliveredStartRef.current && isNear(deliveredStartRef.current, nativeEvent))
      lastTapRef.current = { end: nativeEvent, isSameControl: createControlMatcher(target) };
  }

  return (
    <View
      onStartShouldSetResponderCapture={shouldCaptureTouch}
      onTouchEnd={recordTap}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
