/** Runs in the page, so it can use nothing from this module's scope. */
export function listLayoutProblems(minTargetSize: number): string[] {
  const CONTROLS =
    '[role=button], [role=tab], [role=radio], [role=switch], [role=link], input, textarea';
  const listVisible = (selector: string) =>
    Array.from(document.querySelectorAll<HTMLElement>(selector)).filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const getName = (element: HTMLElement) =>
    element.ariaLabel ?? element.innerText.trim();

  const clippedAmounts = listVisible('div[dir=auto]')
    .filter(element => /^[+−]?[₹$]?[\d,.]+( ?\w+)?$/.test(element.innerText))
    .filter(
      element =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > window.innerWidth,
    );
  const controls = listVisible(CONTROLS);
  const smallControls = controls.filter(
    element =>
      Math.min(element.offsetWidth, element.offsetHeight) < minTargetSize,
  );
  return [
    ...clippedAmounts.map(element => `Clipped amount: ${element.innerText}`),
    ...smallControls.map(element => `Small target: ${getName(element)}`),
    ...controls
      .filter(element => getName(element) === '')
      .map(element => `No label: ${element.outerHTML.slice(0, 120)}`),
  ];
}
