import { StyleSheet } from "react-native";
import { FONT_FAMILIES } from "@/lib/fonts";
import type { HostNode } from "./host-tree";
import { requireInNode } from "./node-require";

const DEFAULT_TEXT_STYLE = { fontFamily: FONT_FAMILIES.regular, fontSize: 14 };
/** A line can break after a space, a hyphen, a dash or a slash. */
const BREAK_PATTERN = /(?<=[ \n–—/-])/;

type TextStyle = Record<string, any>;
type TextRun = { text: string; style: TextStyle };
/** Text without a break opportunity. A trailing space may hang over the end of a line. */
type Word = { width: number; spaceWidth: number; endsLine: boolean };

function loadFont(fontFamily: string) {
  const [typeface, weight] = fontFamily.split("_");
  const packageName = typeface.replace(/(?<=.)(?=[A-Z][a-z])/, "-").toLowerCase();
  const font = requireInNode("fontkit").openSync(
    requireInNode.resolve(`@expo-google-fonts/${packageName}/${weight}/${fontFamily}.ttf`),
  );
  const widthsByText = new Map<string, number>();

  return {
    lineHeightEm: (font.ascent - font.descent + font.lineGap) / font.unitsPerEm,
    getWidthEm(text: string) {
      if (!widthsByText.has(text))
        widthsByText.set(text, font.layout(text).advanceWidth / font.unitsPerEm);
      return widthsByText.get(text)!;
    },
  };
}

const FONTS_BY_FAMILY = Object.fromEntries(
  Object.values(FONT_FAMILIES).map((fontFamily) => [fontFamily, loadFont(fontFamily)]),
);

function listRuns(
  { style: ownStyle, allowFontScaling, maxFontSizeMultiplier }: HostNode["props"],
  children: HostNode["textChildren"],
  inheritedStyle: TextStyle,
): TextRun[] {
  const maxScale =
    allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? inheritedStyle.maxScale);
  const style = { ...inheritedStyle, ...StyleSheet.flatten(ownStyle), maxScale };
  return children.flatMap((child) =>
    typeof child === "string"
      ? { text: child, style }
      : listRuns(child.props, child.children ?? [], style),
  );
}

/** Returns the words of a `Text` or a `TextInput`, with its largest font size and line height. */
export function shapeText({ type, props, textChildren }: HostNode, fontScale: number) {
  const children = type === "Text" ? textChildren : [props.value || props.placeholder || " "];
  const words: Word[] = [];
  let isWordOpen = false;
  let fontSize = 0;
  let lineHeight = 0;

  for (const { text, style } of listRuns(props, children, DEFAULT_TEXT_STYLE)) {
    // The regular font stands in for the system font.
    const font = FONTS_BY_FAMILY[style.fontFamily] ?? FONTS_BY_FAMILY[FONT_FAMILIES.regular];
    const scale = Math.min(fontScale, style.maxScale || Infinity);
    const getWidth = (part: string) =>
      scale * (font.getWidthEm(part) * style.fontSize + part.length * (style.letterSpacing ?? 0));
    fontSize = Math.max(fontSize, scale * style.fontSize);
    lineHeight = Math.max(
      lineHeight,
      scale * (style.lineHeight ?? font.lineHeightEm * style.fontSize),
    );

    for (const part of text.split(BREAK_PATTERN)) {
      const openWidth = isWordOpen ? words.pop()!.width : 0;
      words.push({
        width: openWidth + getWidth(part.replace(/[ \n]$/, "")),
        spaceWidth: part.endsWith(" ") ? getWidth(" ") : 0,
        endsLine: part.endsWith("\n"),
      });
      isWordOpen = !BREAK_PATTERN.test(part);
    }
  }

  const isSingleLine = type === "TextInput" && !props.multiline;
  const maxLineCount = isSingleLine ? 1 : props.numberOfLines || Infinity;
  return { words, fontSize, lineHeight, maxLineCount };
}

/** Wraps greedily. As on both platforms, a word that is wider than a line breaks inside. */
export function measureText(
  { words, lineHeight, maxLineCount }: ReturnType<typeof shapeText>,
  maxWidth: number,
) {
  let lineCount = 1;
  let offset = 0;
  let width = 0;

  for (const word of words) {
    if (offset > 0 && offset + word.width > maxWidth) {
      lineCount += 1;
      offset = 0;
      width = maxWidth;
    }
    offset += word.width;
    width = Math.max(width, offset);
    if (offset > maxWidth && maxWidth > 0) {
      lineCount += Math.floor(offset / maxWidth);
      offset %= maxWidth;
    }
    offset = word.endsLine ? 0 : offset + word.spaceWidth;
    if (word.endsLine) lineCount += 1;
  }
  return {
    width: Math.min(Math.ceil(width), maxWidth),
    height: Math.min(lineCount, maxLineCount) * lineHeight,
  };
}
