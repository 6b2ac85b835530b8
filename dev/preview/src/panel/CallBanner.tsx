import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import type { FakeDevice } from "../device/fake-device";
import { CallEntry } from "./CallEntry";
import { describeCall } from "./describe-call";

const BANNER_DURATION_MS = 4000;

type CallBannerProps = { device: FakeDevice };

/** Briefly shows each call for which a phone would open another app. */
export function CallBanner({ device }: CallBannerProps): ReactElement {
  const latestCall = useStore(device, ({ calls }) => calls.findLast(describeCall));
  const [dismissedCall, setDismissedCall] = useState(latestCall);
  const description = latestCall && latestCall !== dismissedCall && describeCall(latestCall);

  useEffect(() => {
    const timer = setTimeout(() => setDismissedCall(latestCall), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latestCall]);

  return (
    <div className="call-banner" aria-live="polite" lang="en">
      {description && <CallEntry {...description} />}
    </div>
  );
}
