import { Platform } from "react-native";

export type Variant = {
  name: string;
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  fontScale: number;
  /** From the bottom of the window, with the suggestion bar. 0 while the keyboard is closed. */
  keyboardHeight: number;
};

/** Android draws edge to edge, with three buttons on the small phone and gestures on the large one. */
const PHONES = Platform.select({
  ios: [
    { width: 320, height: 568, insets: { top: 20, bottom: 0 }, keyboardHeight: 253 },
    { width: 390, height: 844, insets: { top: 47, bottom: 34 }, keyboardHeight: 336 },
  ],
  default: [
    { width: 320, height: 568, insets: { top: 24, bottom: 48 }, keyboardHeight: 284 },
    { width: 390, height: 844, insets: { top: 40, bottom: 24 }, keyboardHeight: 330 },
  ],
});

export const VARIANTS: Variant[] = PHONES.flatMap((phone) =>
  [1, 2].flatMap((fontScale) => {
    const name = `${phone.width}×${phone.height} ${fontScale * 100}%`;
    return [
      { ...phone, fontScale, name, keyboardHeight: 0 },
      { ...phone, fontScale, name: `${name} keyboard` },
    ];
  }),
);
