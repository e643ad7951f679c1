/**
 * A browser clicks whatever is under a finger as it lifts. If what the finger landed on has gone by
 * then, that is something else, which the user never meant to press.
 */
export function dropStrayClicks(): void {
  let landedOn: Element | null = null;
  window.addEventListener(
    'pointerdown',
    ({ target }) => (landedOn = target instanceof Element ? target : null),
    { capture: true },
  );
  window.addEventListener(
    'click',
    (event) => {
      const isByPointer = event.detail > 0;
      if (!isByPointer || landedOn?.getClientRects().length !== 0) return;
      event.preventDefault();
      event.stopPropagation();
    },
    { capture: true },
  );
}
