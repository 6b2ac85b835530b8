import { defineConfig } from "tsup";

export default defineConfig({
  entry: ["src/index.ts", "src/cli.ts"],
  format: "esm",
  target: "node20",
  noExternal: [
    // The workspace packages export TypeScript source, which Node cannot load.
    /^@decivino\//,
    // Loaded as separate modules, with their comments, these take 12 MB more memory.
    /^(@hono|hono|kysely|libphonenumber-js|zod)(\/|$)/,
  ],
  sourcemap: true,
  clean: true,
});
