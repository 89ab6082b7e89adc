const SAMPLE_RATE = 22_050;
const HEADER_BYTES = 44;
const PEAK = 0.3 * 0x7fff;

/** A 16-bit mono WAV file of pitches (in Hz) played in turn, each faded so that it does not click. */
export function toneFile(pitches: readonly number[], millisecondsEach: number): Uint8Array {
  const samplesEach = Math.round((SAMPLE_RATE * millisecondsEach) / 1000);
  const bytes = new Uint8Array(HEADER_BYTES + 2 * samplesEach * pitches.length);
  const view = new DataView(bytes.buffer);

  bytes.set(
    Array.from('RIFF....WAVEfmt ....................data', (letter) => letter.charCodeAt(0)),
  );
  view.setUint32(4, bytes.length - 8, true);
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, 1, true); // Uncompressed
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * 2, true); // Bytes a second
  view.setUint16(32, 2, true); // Bytes a sample
  view.setUint16(34, 16, true); // Bits a sample
  view.setUint32(40, bytes.length - HEADER_BYTES, true);

  pitches.forEach((pitch, note) => {
    for (let sample = 0; sample < samplesEach; sample++) {
      const fade = Math.sin((Math.PI * sample) / samplesEach);
      const wave = Math.sin((2 * Math.PI * pitch * sample) / SAMPLE_RATE);
      view.setInt16(HEADER_BYTES + 2 * (note * samplesEach + sample), PEAK * fade * wave, true);
    }
  });
  return bytes;
}
