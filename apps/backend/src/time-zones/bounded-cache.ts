/** A map that is cleared whenever it is full. */
export class BoundedCache<Key, Value> extends Map<Key, Value> {
  readonly #maxSize: number;

  constructor(maxSize: number) {
    super();
    this.#maxSize = maxSize;
  }

  override set(key: Key, value: Value): this {
    if (this.size >= this.#maxSize) this.clear();
    return super.set(key, value);
  }
}
