/** Most sample venues are open at this hour. */
const EVENING_HOUR_UTC = 18;

export function getSceneTimeMs() {
  return new Date().setUTCHours(EVENING_HOUR_UTC, 0, 0, 0);
}

/**
 * Makes a toast or a hanging request last for every variant of its scene. It is serialized into
 * the page, so it must not refer to its module.
 */
export function suspendLongTimeouts() {
  const minimumDelayMs = 4000;
  window.setTimeout = new Proxy(window.setTimeout, {
    apply: (target, _receiver, parameters) =>
      parameters[1] >= minimumDelayMs ? 0 : Reflect.apply(target, window, parameters),
  });
}
