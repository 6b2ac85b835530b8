import "./commit-counter";

// React chooses its build when it loads. The production build renders the same tree several times
// faster, and runs without `act`. Other libraries need NODE_ENV to stay "test".
globalThis.__DEV__ = false;
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
const nodeEnvironment = jest.replaceProperty(process.env, "NODE_ENV", "production");
for (const moduleName of ["react", "react/jsx-runtime", "react-test-renderer"])
  jest.requireActual(moduleName);
nodeEnvironment.restore();
