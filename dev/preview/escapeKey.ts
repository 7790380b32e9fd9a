/** Lets Escape close a sheet, as Android's back button does. */
export function closeSheetsOnEscape(): void {
  window.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') {
      // A sheet's first button is its scrim.
      document
        .querySelector<HTMLElement>(
          '[role=dialog]:not([aria-hidden=true], [aria-modal]) button',
        )
        ?.click();
    }
  });
}
