export { buildBackend as setup } from "@decivino/dev-server/production/build-backend";
