/** The entries in a record's `source` that mean a person has edited it. No import replaces it. */
export const EDITORS = ['producer', 'moderator'] as const;
export type Editor = (typeof EDITORS)[number];

export const isEditor = (source: string): source is Editor => EDITORS.includes(source as Editor);
export const isEdited = ({ source }: { source: string[] }) => source.some(isEditor);
