import fc from 'fast-check';
import { cleanPhone, cleanWebsite } from '../clean/contact';
import { tidy } from '../clean/text';
import { readPoint } from '../../../domain/catalogue/coordinates';
import { importSpreadsheet } from '../importers/spreadsheet';
import { readSheet } from '../importers/spreadsheetTable';
import { describeEntry, Report } from '../report';
import { fileOf } from './importFixtures';

function read(content: string | Buffer) {
  const report = new Report();
  const rows = importSpreadsheet(fileOf(content), report).map((row) => ({ ...row, ref: '' }));
  return { rows, reported: report.entries.map(describeEntry) };
}

describe('a spreadsheet', () => {
  const HEADER = 'name,kind,country,lat,lng';
  const ROW = 'Mühlhof,sake_brewery,DE,49.5,6.25';

  it.each([
    [
      'semicolons and decimal commas',
      'sep=;\nname;kind;country;lat;lng\nMühlhof;sake_brewery;DE;49,5;6,25',
    ],
    ['a byte-order mark and Windows line ends', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['a title and empty rows', `Our "best" list\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
    ['full-width digits', `${HEADER}\nMühlhof,sake_brewery,DE,４９．５,６.２５`],
    ['its header repeated', `${HEADER}\n${ROW}\n${HEADER}`],
    [
      'other headings in another order',
      'Longitude, Latitude, Country, Type, NAME\n6°15′E, 49.5 N, DE, Sake Brewery, Mühlhof',
    ],
  ])('reads the same with %s', (_, text) => {
    expect(read(text)).toEqual(read(`${HEADER}\n${ROW}`));
    expect(read(text).rows).toHaveLength(1);
  });

  it.each([
    ['', /no column name, kind, country/],
    ['name,country\nA,DE', /no column kind\./],
    ['name,kind,country,name\nA,winery,DE,B', /two columns called name/],
    [`${HEADER}\n"A,winery,DE`, /Quote Not Closed.*line 2/],
    [Buffer.from(`${HEADER}\n${ROW}`, 'latin1'), /CSV UTF-8/],
  ])('is refused with the cause (%#)', (content, message) => {
    expect(() => read(content)).toThrow(message);
  });

  it('reports each bad row by its line, and keeps the others', () => {
    const { rows, reported } = read(
      `${HEADER}\n"Two\nLines",winery,DE\nB,bakery,DE\nC, Inc,winery,DE,1,2\nD,winery,DE,north,2`,
    );
    expect(rows.map(({ name }) => name)).toEqual(['Two\nLines', 'D']);
    expect(reported).toEqual([
      expect.stringMatching(/line 4 "B": left out, unknown kind.*"bakery"/),
      expect.stringMatching(/line 5 "C": left out, more cells than columns/),
      expect.stringMatching(/line 6 "D": mended, dropped a position/),
    ]);
  });

  it('gives back any quoted name, whatever the separator', () => {
    const name = fc
      .string({ unit: fc.constantFrom(...'a青é ,;|\t"\n') })
      .map((text) => `A${text}z`);
    fc.assert(
      fc.property(fc.array(name), fc.constantFrom(...',;\t|'), (names, separator) => {
        const table = [
          ['name', 'kind', 'country'],
          ...names.map((text) => [`"${text.replaceAll('"', '""')}"`, 'winery', 'FR']),
        ];
        const { rows } = readSheet(table.map((cells) => cells.join(separator)).join('\r\n'));
        expect(rows.map(({ cells }) => cells.name)).toEqual(names);
      }),
    );
  });
});

describe('a cell', () => {
  it('gives the same degrees with a sign, a decimal comma or a compass letter', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 900_000 }), (steps) => {
        const size = steps / 10_000;
        expect(readPoint(`-${size}`.replace('.', ','), `${size}° W`)).toEqual({
          lat: -size,
          lng: -size,
        });
      }),
    );
  });

  it('gives an http or https address, or none', () => {
    const start = fc.constantFrom('', 'javascript:', 'mailto:a@', 'a@', 'www.', 'HTTP://', '//');
    fc.assert(
      fc.property(start, fc.oneof(fc.domain(), fc.string()), (prefix, rest) => {
        expect(cleanWebsite(prefix + rest) ?? 'https://none').toMatch(/^https?:\/\/[^@/]+(\/|$)/);
      }),
    );
    expect(cleanWebsite('www.a.example/?utm_source=x; b.example')).toBe('https://www.a.example');
  });

  it('gives the first phone number, and none that a spreadsheet has rounded', () => {
    expect(cleanPhone('+33 5 56 00 00 01; +33 6 00')).toBe('+33 5 56 00 00 01');
    expect(cleanPhone('3.35560E+10')).toBeUndefined();
  });

  it('is tidied to one line without control characters', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
        expect(tidy(text) ?? '').not.toMatch(/\p{Cc}|^ | $| {2}/u);
      }),
    );
  });
});
