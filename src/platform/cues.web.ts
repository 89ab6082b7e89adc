import type { Cue } from './cues';

/** A browser shows its own sign that the microphone is on. */
export async function playCue(_cue: Cue): Promise<void> {}
