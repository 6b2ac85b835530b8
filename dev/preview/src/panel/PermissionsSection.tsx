import type { ReactElement } from "react";
import { useStore } from "zustand";
import { PERMISSION_ANSWERS, PERMISSION_NAMES, type FakeDevice } from "../device/fake-device";
import { getPermissionAnswer, setPermission } from "../device/fake-permissions";
import { PanelSection } from "./PanelSection";

type PermissionsSectionProps = { device: FakeDevice };

export function PermissionsSection({ device }: PermissionsSectionProps): ReactElement {
  const state = useStore(device);

  return (
    <PanelSection title="Permission answers">
      {PERMISSION_NAMES.map((permission) => (
        <div
          key={permission}
          className="panel-row panel-permission"
          role="group"
          aria-label={permission}
        >
          {permission}
          <div className="panel-segments">
            {PERMISSION_ANSWERS.map((answer) => (
              <button
                key={answer}
                aria-pressed={answer === getPermissionAnswer(state, permission)}
                onClick={() => setPermission(device, permission, answer)}
              >
                {answer}
              </button>
            ))}
          </div>
        </div>
      ))}
    </PanelSection>
  );
}
