/** Loads a package outside Jest's module system, which cannot run Yoga's ES modules. */
export const requireInNode = process.getBuiltinModule("module").createRequire(__filename);
