const OUT_OF_SIGHT_MS = 3000;

/**
 * A camera reports the same QR many times a second. The gate lets each through once, and again
 * only after it has been out of sight for a while.
 */
export function createScanGate() {
  const lastSeen = new Map<string, number>();

  return {
    /** The texts in this frame to act on. */
    pass(texts: readonly string[], now: number): string[] {
      for (const [text, at] of lastSeen) if (now - at > OUT_OF_SIGHT_MS) lastSeen.delete(text);
      const fresh = [...new Set(texts)].filter((text) => !lastSeen.has(text));
      for (const text of texts) lastSeen.set(text, now);
      return fresh;
    },
    /** Time with the camera off does not count as out of sight. */
    resume(now: number): void {
      for (const text of lastSeen.keys()) lastSeen.set(text, now);
    },
  };
}
