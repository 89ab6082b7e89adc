import type { AppIcon } from './appIcon';

const PICTURES: Record<AppIcon, URL> = {
  classic: new URL('../assets/icon-classic.png', import.meta.url),
  seasonal: new URL('../assets/icon-seasonal.png', import.meta.url),
};

export const iconChangeClosesApp: boolean = false;

/** The preview's icon is that of its browser tab. */
export async function setAppIcon(icon: AppIcon): Promise<void> {
  document.querySelector('link[rel="icon"]')?.remove();
  const link = Object.assign(document.createElement('link'), {
    rel: 'icon',
    href: PICTURES[icon].href,
  });
  link.dataset.variant = icon;
  document.head.append(link);
}
