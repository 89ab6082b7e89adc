// Linking would send the preview's own window to a `tel:` address.
export async function openOutside(url: string): Promise<boolean> {
  window.open(url, '_blank', 'noopener');
  return true;
}
