import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { daily, producer, region, venue } from '../../../../domain/near_me/__tests__/venues';
import { writeCatalogueFolder } from '../../folder';
import { run } from '../near';

const folder = mkdtempSync(join(tmpdir(), 'near-'));
const hours = { spans: daily('10:00', '17:00') };

beforeAll(() => {
  writeCatalogueFolder(folder, {
    regions: [region('fr')],
    producers: [producer('maker')],
    drinks: [],
    venues: [
      venue('across', -16.8, -179.98, { hours, timeZone: 'Pacific/Fiji' }),
      venue('beside', -16.81, 179.98),
    ],
  });
});
afterAll(() => rmSync(folder, { recursive: true }));

/** Later options replace the usual ones. */
function near(...args: string[]): string {
  const log = jest.spyOn(console, 'log').mockImplementation();
  try {
    run(['--from', folder, '--lat=-16.8', '--lng=179.98', '--km=5', ...args]);
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

test('prints only JSON, nearest first, with the status at the given moment', () => {
  expect(JSON.parse(near('--at=2027-06-05T00:00Z', '--json'))).toEqual([
    { id: 'beside', name: 'beside', km: 1.112, status: 'unknown' },
    { id: 'across', name: 'across', km: 4.258, status: 'open' },
  ]);
  expect(JSON.parse(near('--at=2027-06-05T17:00:00+12:00', '--json'))[1].status).toBe('closed');
  expect(near('--km=0,5', '--json')).toBe('[]');
});

test('tells a person how far the nearest is when nothing is in range', () => {
  expect(near('--km=1')).toContain('The nearest is beside, 1.1 km away.');
});

test.each([
  '--lat=91',
  '--lat=',
  '--lng=east',
  '--lng=0x10',
  '--km=-1',
  '--km=Infinity',
  '--at=tomorrow',
  '--at=2027-06-05T12:00',
  '--at=2027-02-30T12:00Z',
])('names the option at fault in %s', (option) => {
  expect(() => near(option)).toThrow(`${option.split('=')[0]} takes`);
});
