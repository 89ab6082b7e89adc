/** A browser's dialog needs a name, and the sheet library passes none on. */
export function nameDialogAround(view: unknown, name: string): void {
  if (view instanceof Element) view.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
