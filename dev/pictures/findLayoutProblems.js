/** Runs in the page, so it can use nothing from outside itself. */
export default function findLayoutProblems({ smallestTarget, mayBeSmall }) {
  const CONTROLS = `a[href], button, input, textarea, [role=button], [role=tab],
    [role=radio], [role=checkbox], [role=switch], [role=link]`;
  const ROUNDING = 1;

  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(isShown);
  const nameOf = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 60);

  function isTooSmall(control) {
    const { width, height } = control.getBoundingClientRect();
    return (
      Math.min(width, height) < smallestTarget - ROUNDING &&
      !mayBeSmall?.test(control.ariaLabel)
    );
  }

  function scrollsSideways(element) {
    return (
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement))
    );
  }

  function runsOffTheSide(element) {
    const { left, right } = element.getBoundingClientRect();
    return (
      (left < -ROUNDING || right > window.innerWidth + ROUNDING) &&
      !scrollsSideways(element.parentElement)
    );
  }

  const controls = shown(CONTROLS);
  const texts = shown('[dir=auto]');
  return [
    ...controls
      .filter(isTooSmall)
      .map(control => `Too small to tap: ${nameOf(control)}`),
    ...[...controls, ...texts]
      .filter(runsOffTheSide)
      .map(element => `Runs off the side: ${nameOf(element)}`),
  ];
}
