import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { FakeDevice, FakeDeviceState, NetworkMode } from "../device/fake-device";
import { POSITION_PRESETS } from "../device/position-presets";
import { PanelSection } from "./PanelSection";
import { PanelSelect } from "./PanelSelect";

const POSITIONS: Record<string, FakeDeviceState["position"]> = {
  ...POSITION_PRESETS,
  "Switched off": "unavailable",
  "Never answers": "hang",
};

const NETWORK_MODES: Record<string, NetworkMode> = {
  Online: "online",
  Offline: "offline",
  "Backend is down": "unreachable",
  "Backend hangs": "hang",
  "Backend answers 500": "server-error",
  "Captive portal": "captive-portal",
};

type DeviceSectionProps = { device: FakeDevice };

export function DeviceSection({ device }: DeviceSectionProps): ReactElement {
  const state = useStore(device);

  return (
    <PanelSection title="Phone">
      <PanelSelect
        label="Position"
        valuesByLabel={POSITIONS}
        value={state.position}
        onChange={(position) => device.setState({ position })}
      />
      <PanelSelect
        label="Network"
        valuesByLabel={NETWORK_MODES}
        value={state.networkMode}
        onChange={(networkMode) => device.setState({ networkMode })}
      />
      <label className="panel-row">
        Airplane mode
        <input
          type="checkbox"
          role="switch"
          checked={state.networkMode === "offline"}
          onChange={(event) =>
            device.setState({ networkMode: event.target.checked ? "offline" : "online" })
          }
        />
      </label>
    </PanelSection>
  );
}
