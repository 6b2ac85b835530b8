import { defineConfig } from "tsup";

export default defineConfig({
  entry: ["src/index.ts", "src/cli.ts"],
  format: "esm",
  target: "node20",
  // The workspace packages export TypeScript source, which Node cannot load.
  noExternal: [/^@decivino\//],
  sourcemap: true,
  clean: true,
});
