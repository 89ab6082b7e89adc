/** The preview's map is drawn from bundled outlines, and needs no key. */
export const hasMapKey = () => true;
