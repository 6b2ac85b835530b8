type TapTarget<Target> = { textContent: string | null; contains: (other: Target) => boolean };

/**
 * Returns a function that tells whether a later tap is on the control that `target` belongs to,
 * with an unchanged label. Either tap can be on the control's content or on its padding.
 */
export function createControlMatcher<Target extends TapTarget<Target>>(
  target: Target,
): (laterTarget: Target) => boolean {
  const label = target.textContent;
  return (laterTarget) =>
    (target.contains(laterTarget) || laterTarget.contains(target)) && target.textContent === label;
}
