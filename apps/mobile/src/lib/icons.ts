import * as iconSet from "./icon-set";

export type IconName = keyof typeof iconSet;

/** Returns the `d` attribute of the icon's only path, which fits a 24 by 24 view box. */
export function getIconPath(name: IconName): string {
  // Libraries request their icons by untyped names.
  if (!(name in iconSet)) throw new Error(`name "${name}" is not exported by lib/icon-set.ts`);
  return iconSet[name].body.replace(/^.*? d="|"\/>$/g, "");
}
