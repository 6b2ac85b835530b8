import { expireToast, showToast, useToastStore } from "@/stores/toast-store";

jest.useFakeTimers();

const getMessage = () => useToastStore.getState().toast?.message;

it("keeps an expired toast until it has been visible for 1.5 seconds", () => {
  showToast("Saved");
  jest.advanceTimersByTime(1000);
  expireToast();

  jest.advanceTimersByTime(499);
  expect(getMessage()).toBe("Saved");
  jest.advanceTimersByTime(1);
  expect(getMessage()).toBeUndefined();
});

it("keeps a toast that replaced the expired one", () => {
  showToast("Saved");
  expireToast();
  showToast("Deleted");

  jest.runAllTimers();

  expect(getMessage()).toBe("Deleted");
});
