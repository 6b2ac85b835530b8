import type { PermissionStatus } from "@/device/device-services";
import {
  recordCall,
  type FakeDevice,
  type FakeDeviceState,
  type PermissionAnswer,
  type PermissionName,
} from "./fake-device";

const STATUS_BY_ANSWER: Record<PermissionAnswer, PermissionStatus> = {
  grant: "granted",
  deny: "denied",
  hang: "undetermined",
};

type FakePermission = {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
};

export function getPermissionAnswer(
  state: FakeDeviceState,
  permission: PermissionName,
): PermissionAnswer {
  return state.permissionAnswers[permission] ?? "grant";
}

/** Applies `answer` at once, as a change in the system settings does. */
export function setPermission(
  device: FakeDevice,
  permission: PermissionName,
  answer: PermissionAnswer,
): void {
  device.setState(({ permissionAnswers, permissionStatuses }) => ({
    permissionAnswers: { ...permissionAnswers, [permission]: answer },
    permissionStatuses: { ...permissionStatuses, [permission]: STATUS_BY_ANSWER[answer] },
  }));
}

export function createFakePermission(
  device: FakeDevice,
  permission: PermissionName,
): FakePermission {
  function getStatus(): PermissionStatus {
    return device.getState().permissionStatuses[permission] ?? "undetermined";
  }

  return {
    getPermissionStatus: () => Promise.resolve(getStatus()),
    requestPermission: () => {
      if (getStatus() === "undetermined") {
        recordCall(device, { type: "requestPermission", permission });
        const answer = getPermissionAnswer(device.getState(), permission);
        if (answer === "hang") return new Promise(() => {});
        setPermission(device, permission, answer);
      }
      return Promise.resolve(getStatus());
    },
  };
}
