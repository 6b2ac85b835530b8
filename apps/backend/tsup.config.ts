import { defineConfig } from "tsup";

export default defineConfig({
  entry: {
    index: "src/index.ts",
    cli: "src/cli.ts",
    "decoder-process": "src/decoder/decoder-process.ts",
  },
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
