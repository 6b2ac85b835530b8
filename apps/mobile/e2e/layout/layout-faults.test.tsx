import { KeyboardAvoidingView, Pressable, ScrollView, Text, TextInput, View } from "react-native";
import { findLayoutFaults } from "./engine/layout-faults";
import { createSimulatedWindow } from "./engine/simulated-window";
import { VARIANTS } from "./engine/variants";

const LABEL = "Zapisz ocenę wina";
const FILL = { flex: 1 };

function Button({ style, ...props }) {
  return <Pressable role="button" aria-label="Save" style={[{ height: 48 }, style]} {...props} />;
}

/** Returns each fault of `content`, which starts below the status bar. */
async function listFaults(content, variantName = "320×568 100%") {
  const variant = VARIANTS.find(({ name }) => name === variantName);
  const window = createSimulatedWindow(<View style={[FILL, { paddingTop: 60 }]}>{content}</View>);
  const faults = findLayoutFaults(await window.layOutTree(variant), variant);
  window.unmount();
  return faults.map(({ kind, measurement }) => `${kind} ${measurement}`);
}

it("finds a scroll area in a parent without a height", async () => {
  const scrollView = (
    <ScrollView style={FILL}>
      <Button />
    </ScrollView>
  );

  expect(await listFaults(<View>{scrollView}</View>)).toEqual(["collapsed scroll area 320×0 pt"]);
  expect(await listFaults(<View style={FILL}>{scrollView}</View>)).toEqual([]);
});

it("finds a control that an ancestor clips", async () => {
  const content = (
    <View style={{ height: 30, overflow: "hidden" }}>
      <Button />
    </View>
  );

  expect(await listFaults(content)).toEqual(["clipped content by 18 pt"]);
});

it("finds content beyond the window unless it scrolls along that axis", async () => {
  const wideButton = <Button style={{ width: 400 }} />;
  const lowButton = <Button style={{ marginTop: 500 }} />;

  expect(await listFaults(wideButton)).toEqual(["off-screen content by 80 pt"]);
  expect(await listFaults(lowButton)).toEqual(["off-screen content by 40 pt"]);
  expect(await listFaults(<ScrollView>{wideButton}</ScrollView>)).toEqual([
    "clipped content by 80 pt",
  ]);
  expect(await listFaults(<ScrollView horizontal>{wideButton}</ScrollView>)).toEqual([]);
  expect(await listFaults(<ScrollView>{lowButton}</ScrollView>)).toEqual([]);
});

it("finds text under the status bar", async () => {
  expect(await listFaults(<Text style={{ marginTop: -60 }}>{LABEL}</Text>)).toEqual([
    `off-screen content by ${VARIANTS[0].insets.top} pt`,
  ]);
});

it("finds text that outgrows a fixed height when it wraps at 200%", async () => {
  const text = <Text style={{ width: 150, height: 40, lineHeight: 20 }}>{LABEL}</Text>;

  expect(await listFaults(text)).toEqual([]);
  expect(await listFaults(text, "320×568 200%")).toEqual(["clipped text 150×40 pt"]);
});

it("finds text for which a sibling leaves no width", async () => {
  const row = (
    <View style={{ flexDirection: "row" }}>
      <Text numberOfLines={1} style={FILL}>
        {LABEL}
      </Text>
      <Button style={{ width: 310 }} />
    </View>
  );

  expect(await listFaults(row)).toEqual(["clipped text 10×48 pt"]);
});

it("finds a control that cannot be scrolled from under the keyboard", async () => {
  const form = (
    <ScrollView>
      <Button style={{ marginTop: 900 }} />
    </ScrollView>
  );
  const avoidingForm = (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      {form}
    </KeyboardAvoidingView>
  );

  expect(await listFaults(form, "320×568 100% keyboard")).toEqual([
    `under the keyboard by ${VARIANTS[1].keyboardHeight} pt`,
  ]);
  expect(await listFaults(avoidingForm, "320×568 100% keyboard")).toEqual([]);
});

it("finds an input that is taller than the area above the keyboard", async () => {
  const form = (
    <ScrollView style={{ maxHeight: 100 }}>
      <TextInput multiline style={{ height: 130 }} />
    </ScrollView>
  );

  expect(await listFaults(form, "320×568 100% keyboard")).toEqual(["under the keyboard by 30 pt"]);
});

it("finds a target under 44 pt, counting its hitSlop", async () => {
  expect(await listFaults(<Button style={{ width: 43 }} />)).toEqual(["small target 43×48 pt"]);
  expect(await listFaults(<Button style={{ width: 40 }} hitSlop={2} />)).toEqual([]);
});
