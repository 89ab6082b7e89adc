// In the preview a link is the page's own address, so a copied link opens in another window.
export const linkOrigin = location.origin;

// In a browser React Navigation follows the address bar instead, which a phone does not have.
export const navigationTakesLinks = false;

export function watchLinks(listener: (url: string) => void): () => void {
  const takeAddress = () => {
    if (location.pathname === '/') return;
    listener(location.href);
    // A reload stands for a restart, which on a phone does not bring the link again.
    history.replaceState(null, '', '/');
  };
  takeAddress();
  addEventListener('popstate', takeAddress);
  return () => removeEventListener('popstate', takeAddress);
}
