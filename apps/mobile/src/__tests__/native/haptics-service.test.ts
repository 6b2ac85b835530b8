import { hapticsService } from "@/device/native/haptics-service";
import { notificationAsync, selectionAsync } from "expo-haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

it("plays the selection feedback", () => {
  hapticsService.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it("plays the success feedback", () => {
  hapticsService.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith("success");
});
