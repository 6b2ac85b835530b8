/** Collapses white space. Prettier and editors recognise the tag's name. */
export function css(strings: TemplateStringsArray, ...values: string[]): string {
  return String.raw(strings, ...values).replace(/\s+/g, " ");
}
