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

/** Node decodes and encodes ASCII text several times faster than any other. */
export function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

export function serializeAsciiJson(value: object): string {
  return escapeNonAscii(JSON.stringify(value));
}

/** Omits the braces, so that a statement can append properties without parsing the text. */
export function serializeProperties(value: object): string {
  return serializeAsciiJson(value).slice(1, -1);
}
