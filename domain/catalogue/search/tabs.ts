import type { Results } from './openSearch';

export const TABS = ['producer', 'drink', 'venue'] as const;
export type Tab = (typeof TABS)[number];

/** The preferred tab, unless it is empty and another is not. */
export const tabToShow = (results: Results, preferred: Tab): Tab =>
  [preferred, ...TABS].find((tab) => results[tab].count() > 0) ?? preferred;
