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

/** Omits the braces, so that a statement can append properties without parsing the text. */
export function serializeProperties(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}
