import { File, Paths } from 'expo-file-system';
import { createSound } from 'react-native-nitro-sound';
import { reportError } from './crashReports';
import { toneFile } from './toneFile';

export type Cue = 'start' | 'stop';

const PITCHES: Record<Cue, number[]> = { start: [660, 880], stop: [880, 660] };
const NOTE_MS = 75;
/** A player that is interrupted, by a call for instance, never reports its end. */
const LONGEST_WAIT_MS = 600;

/** The player opens only files, and on Android an app's own resources are not files. */
function writeCue(cue: Cue): string {
  const file = new File(Paths.cache, `cue-${cue}.wav`);
  file.write(toneFile(PITCHES[cue], NOTE_MS));
  return file.uri;
}

async function playToEnd(uri: string): Promise<void> {
  const sound = createSound();
  const ended = new Promise((resolve) => sound.addPlaybackEndListener(resolve));
  try {
    await sound.startPlayer(uri);
    await Promise.race([ended, new Promise<void>((done) => setTimeout(done, LONGEST_WAIT_MS))]);
  } finally {
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }
}

/** Resolves once the player is released, so that the recogniser can take over. Never rejects. */
export async function playCue(cue: Cue): Promise<void> {
  try {
    await playToEnd(writeCue(cue));
  } catch (error) {
    reportError(error);
  }
}
