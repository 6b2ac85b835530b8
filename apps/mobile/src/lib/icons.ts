import * as iconSet from "./icon-set";

export type IconName = keyof typeof iconSet;

export function createIconSvg(name: IconName): string {
  // Libraries request their icons by untyped names.
  if (!(name in iconSet)) throw new Error(`name "${name}" is not exported by lib/icon-set.ts`);
  return `<svg viewBox="0 0 24 24">${iconSet[name].body}</svg>`;
}
