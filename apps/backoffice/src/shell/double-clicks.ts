/** The second click of a double click must not land on something that the first one put under the pointer. */
export function guardDoubleClicks(): void {
  let first: Element | null = null;
  function check(event: MouseEvent): void {
    const control = (event.target as Element).closest(
      'button, a, .mantine-Modal-overlay',
    );
    if (event.detail === 1) first = control;
    if (event.detail > 1 && control && control !== first) {
      event.preventDefault();
      event.stopPropagation();
    }
  }
  addEventListener('click', check, { capture: true });
}
