import fc from 'fast-check';
import { codeSchema, formatCode, makeCode, readCode } from '../codes';

describe('readCode', () => {
  it.each([
    ['k7m2q9xd', 'K7M2Q9XD'],
    [' K7M2 Q9XD\n', 'K7M2Q9XD'],
    ['k7m2–q9xd', 'K7M2Q9XD'],
    ['Ｋ７Ｍ２ー　ｑ９ｘｄ', 'K7M2Q9XD'],
    ['\u200eK7M2\u00a0Q9XD\u200b', 'K7M2Q9XD'],
    ['к7м2 Q9хD', 'K7M2Q9XD'],
    ['авек мнор', 'ABEKMH0P'],
    ['СТУХ ΖΙΝΥ', 'CTYXZ1NY'],
    ['ΑΒΕΗ ΚΜΟΡ', 'ABEHKM0P'],
    ['„K7M2 Q9XD“,', 'K7M2Q9XD'],
    ['「K7M2 Q9XD」。', 'K7M2Q9XD'],
    ['oOiI lLıİ', '00111111'],
  ])('reads %j', (typed, code) => expect(readCode('friend', typed)).toBe(code));

  it.each(['', 'K7M2Q9X', 'K7M2Q9XDD', 'K7M2Q9XU', 'K7M2/9XD', 'K7M2Q9XД'])('refuses %j', (typed) =>
    expect(readCode('friend', typed)).toBeUndefined(),
  );

  it('reads back every code as it is shown', () => {
    const draws = fc.array(fc.nat(), { minLength: 8, maxLength: 8 });
    fc.assert(
      fc.property(fc.constantFrom('friend', 'room', 'flight'), draws, (kind, numbers) => {
        let next = 0;
        const code = makeCode(kind, (limit) => numbers[next++]! % limit);
        expect(codeSchema(kind).safeParse(code).success).toBe(true);
        expect(readCode(kind, formatCode(code).toLowerCase())).toBe(code);
      }),
    );
  });
});
