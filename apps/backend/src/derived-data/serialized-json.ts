/** JSON text that a response passes through without parsing it. */
export class SerializedJson<Value> {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }

  parseValue(): Value {
    return JSON.parse(this.text) as Value;
  }
}

/** With only ASCII in the stored JSON, a list of 500 venues takes Node half the CPU time. */
export function serializeAsciiJson(value: object): string {
  const json = JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  // `replace` keeps two bytes a character, which would double a response that includes the result.
  return Buffer.from(json).toString();
}

/** Omits the braces, so that a statement can append properties without parsing the text. */
export function serializeProperties(value: object): string {
  return serializeAsciiJson(value).slice(1, -1);
}

/** Returns `{ items, ...properties }`. One `join` copies the items' text only once. */
export function serializeList<Value>(
  itemTexts: string[],
  properties?: object,
): SerializedJson<Value> {
  const items = itemTexts.map((text, index) => (index === 0 ? text : `,${text}`));
  const end = properties ? `],${JSON.stringify(properties).slice(1)}` : "]}";
  return new SerializedJson(['{"items":[', ...items, end].join(""));
}
