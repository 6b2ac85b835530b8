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
