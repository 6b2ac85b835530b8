/** `npm run test:faults` selects the long run. */
export const IS_LONG_RUN = import.meta.env.MODE === "long";
