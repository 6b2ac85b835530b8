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

/**
 * The counterpart of `SecondTapGuard` that a browser's entry point installs. There a control is
 * pressed by `click`, whatever the responder is, and `detail` counts consecutive clicks.
 */
export function installSecondClickGuard(): void {
  let isSameControl: ((target: Node) => boolean) | undefined;

  function handleClick(event: MouseEvent): void {
    const target = event.target as Node;
    if (event.detail === 1) isSameControl = createControlMatcher(target);
    if (event.detail < 2 || isSameControl?.(target)) return;
    event.stopPropagation();
    event.preventDefault();
  }

  document.addEventListener("click", handleClick, { capture: true });
}
