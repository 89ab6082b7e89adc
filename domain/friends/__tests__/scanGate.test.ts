import { createScanGate } from '../scanGate';

it('passes a QR seen ten times in a second once, and then the next one', () => {
  const { pass } = createScanGate();
  const frames = [...Array(10).fill('ana'), ...Array(10).fill('ben')];
  expect(frames.flatMap((text, n) => pass([text], n * 100))).toEqual(['ana', 'ben']);
});

it('passes each of several QRs once, together or flickering in turn', () => {
  const { pass } = createScanGate();
  const frames = [['ana', 'ben', 'ana'], ['ben'], [], ['ana'], ['cy', 'ben']];
  expect(frames.flatMap((texts, n) => pass(texts, n * 100))).toEqual(['ana', 'ben', 'cy']);
});

it('passes a QR again only after it has been out of sight', () => {
  const { pass } = createScanGate();
  const times = [0, 2000, 4000, 6000, 12_000];
  expect(times.filter((now) => pass(['ana'], now).length > 0)).toEqual([0, 12_000]);
});

it('does not reopen a QR that is still there when the camera comes back', () => {
  const { pass, resume } = createScanGate();
  pass(['drink'], 0);
  resume(60_000);
  expect(pass(['drink'], 60_100)).toEqual([]);
});
