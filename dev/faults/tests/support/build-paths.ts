import { join } from "node:path";

export const BACKEND_DIRECTORY = join(import.meta.dirname, "../../../../apps/backend");
export const BUILD_DIRECTORY = join(BACKEND_DIRECTORY, ".cache/fault-test-build");
