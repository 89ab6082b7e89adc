const OUT_OF_SIGHT_MS = 3000;

/**
 * A camera reports the same QR many times a second. The gate lets each through once, and again
 * only after it has been out of sight for a while.
 */
export function createScanGate() {
  const lastSeen = new Map<string, number>();

  /** The text to act on, if any. While `busy`, a new QR is left for a later frame. */
  return (texts: readonly string[], now: number, busy: boolean): string | undefined => {
    for (const [text, at] of lastSeen) {
      if (now - at > OUT_OF_SIGHT_MS && !busy) lastSeen.delete(text);
      else if (texts.includes(text)) lastSeen.set(text, now);
    }
    const fresh = busy ? undefined : texts.find((text) => !lastSeen.has(text));
    if (fresh !== undefined) lastSeen.set(fresh, now);
    return fresh;
  };
}
