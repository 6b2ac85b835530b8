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

/** Escapes every non-ASCII character: Node decodes and encodes ASCII text several times faster. */
export function serializeAsciiJson(value: object): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}
