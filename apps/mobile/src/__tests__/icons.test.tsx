import { fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { DateInput } from "@/components/kit/form/DateInput";
import { Icon } from "@/components/kit/primitives/Icon";
import { AppThemeProvider } from "@/components/shell/AppThemeProvider";
import * as iconSet from "@/lib/icon-set";
import { getIconPath } from "@/lib/icons";
import { i18n } from "@/runtime/i18n";

jest.useFakeTimers();

function openPicker(input) {
  render(<I18nextProvider i18n={i18n}>{input}</I18nextProvider>, { wrapper: AppThemeProvider });
  fireEvent.press(screen.getByRole("button"));
}

function listDrawnIcons() {
  return [...new Set(screen.UNSAFE_getAllByType(Icon).map(({ props }) => props.source))].sort();
}

it("rejects a name that is not in the icon set", () => {
  expect(() => getIconPath("beer")).toThrow('name "beer" is not exported by lib/icon-set.ts');
});

it("extracts the whole shape of every icon", () => {
  for (const [name, { body }] of Object.entries(iconSet))
    expect(`<path fill="currentColor" d=${JSON.stringify(getIconPath(name))}/>`).toBe(body);
});

it("draws the calendar's icons, also while a year is chosen", () => {
  openPicker(<DateInput label="Day" date="2027-03-10" minDate="2027-03-01" onChange={jest.fn()} />);
  // The calendar renders once it has a size.
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  ))
    fireEvent(view, "layout", {
      persist() {},
      nativeEvent: { layout: { width: 390, height: 430 } },
    });
  expect(listDrawnIcons()).toEqual(["chevron-left", "chevron-right", "close", "menu-down"]);

  fireEvent.press(screen.getByLabelText("March 2027"));
  expect(listDrawnIcons()).toContain("menu-up");
});
