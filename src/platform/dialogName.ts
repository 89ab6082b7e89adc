/** Names the modal around a view. A phone's modal takes no name: its heading is read first. */
export function nameDialogAround(_view: unknown, _name: string): void {}
