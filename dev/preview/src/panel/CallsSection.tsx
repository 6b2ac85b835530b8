import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { DeviceCall, FakeDevice } from "../device/fake-device";
import { CallEntry } from "./CallEntry";
import { describeCall } from "./describe-call";
import { LogSection } from "./LogSection";

type CallsSectionProps = {
  device: FakeDevice;
  types: DeviceCall["type"][];
  title: string;
  emptyText: string;
};

export function CallsSection({ device, types, title, emptyText }: CallsSectionProps): ReactElement {
  const calls = useStore(device, (state) => state.calls);
  const descriptions = calls
    .filter(({ type }) => types.includes(type))
    .flatMap((call) => describeCall(call) ?? []);

  return (
    <LogSection title={title} emptyText={emptyText}>
      {descriptions.map((description, index) => (
        <CallEntry key={index} {...description} />
      ))}
    </LogSection>
  );
}
