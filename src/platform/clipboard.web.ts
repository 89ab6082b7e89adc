export function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

/** A refusal reads as an empty clipboard, as it does on a phone. */
export function readClipboard(): Promise<string> {
  return navigator.clipboard.readText().catch(() => '');
}
