/** The preview sends no reports: its errors go to the browser's console. */
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  // eslint-disable-next-line no-console
  console.error(error);
}
