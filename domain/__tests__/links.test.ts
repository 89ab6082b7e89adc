import fc from 'fast-check';
import {
  appLinkFor,
  linkFor,
  linkTargetSchema,
  parseLink,
  readCodeOrLink,
  type LinkTarget,
} from '../links';

const origin = 'https://links.example.com';
const friend = { kind: 'friend', id: 'K7M2Q9XD' };

const anyTarget: fc.Arbitrary<LinkTarget> = fc.oneof(
  fc.record({ kind: fc.constantFrom('friend', 'flight'), id: fc.stringMatching(/^[0-9A-H]{8}$/) }),
  fc.record({ kind: fc.constant('room'), id: fc.stringMatching(/^[0-9V-Z]{6}$/) }),
  fc.record({
    kind: fc.constantFrom('quiz', 'challenge'),
    id: fc.stringMatching(/^[A-Za-z0-9]{1,20}$/),
  }),
  fc.record({
    kind: fc.constantFrom('producer', 'drink', 'venue', 'region'),
    id: fc.stringMatching(/^[a-z0-9][a-z0-9-]{0,30}$/),
  }),
);

describe('parseLink', () => {
  it.each([
    `${origin}/friend/K7M2Q9XD/?fbclid=abc&utm_source=x`,
    `${origin}/friend/k7m2-q9xd#top`,
    `${origin}/friend/K7M2%20Q9XD).`,
    `${origin}/friend/K7M2Q9XD&utm_source=x`,
    `${origin}/friend/K7M2Q9XD%E3%80%82`,
    `${origin}/friend/K7M2Q9XD%3Figshid=1`,
    `${origin}/friend/K7M2Q9XD”>`,
    `${origin}/friend/K7M2Q9XD?utm_campaign=wine night`,
    'http://links.example.com/friend/K7M2Q9XD',
    'HTTPS://LINKS.EXAMPLE.COM/FRIEND/K7M2Q9XD',
    ' winebeerguide://friend/K7M2Q9XD\n',
  ])('reads %j', (link) => expect(parseLink(link, origin)).toEqual(friend));

  it.each([
    'https://other.example/friend/K7M2Q9XD',
    `${origin}.other.example/friend/K7M2Q9XD`,
    `${origin}@other.example/friend/K7M2Q9XD`,
    `https://other.example/?to=${origin}/friend/K7M2Q9XD`,
    `${origin}/friend/K7M2Q9`,
    `${origin}/friend/K7M2Q9XD/more`,
    `${origin}/producer/../users`,
    `${origin}/constructor/abc`,
    'com.googleusercontent.apps.1:/oauth2callback?code=x',
    'WIFI:S:cellar;;',
    'K7M2Q9XD',
  ])('finds %j foreign', (link) => expect(parseLink(link, origin)).toBeUndefined());

  it('reads back every link that the app makes', () => {
    fc.assert(
      fc.property(anyTarget, (target) => {
        expect(linkTargetSchema.safeParse(target).success).toBe(true);
        expect(parseLink(linkFor(target, origin), origin)).toEqual(target);
        expect(parseLink(appLinkFor(target), origin)).toEqual(target);
      }),
    );
  });

  it('gives a valid target or nothing, whatever follows the kind', () => {
    fc.assert(
      fc.property(anyTarget, fc.string(), ({ kind }, rest) => {
        const target = parseLink(`${origin}/${kind}/${rest}`, origin);
        expect(linkTargetSchema.optional().safeParse(target).success).toBe(true);
      }),
    );
  });
});

describe('readCodeOrLink', () => {
  it.each([
    'k7m2 q9xd',
    'links.example.com/friend/K7M2Q9XD',
    'Add me:links.example.com/friend/K7M2Q9XD, see you!',
    `Add me (${origin}/friend/K7M2Q9XD).`,
    `追加してね${origin}/friend/K7M2Q9XDよろしく`,
    `See https://other.example/friend/AAAAAAAA and ${origin}/drink/ale, then ${origin}/friend/K7M2Q9XD?x=1`,
  ])('finds the friend in %j', (text) =>
    expect(readCodeOrLink('friend', text, origin)).toEqual(friend),
  );

  it('passes on a link of another kind', () => {
    expect(readCodeOrLink('friend', `Play! ${origin}/room/AB12CD`, origin)).toEqual({
      kind: 'room',
      id: 'AB12CD',
    });
  });

  it('does not take a host that only ends like ours', () => {
    const message = 'See https://not-links.example.com/friend/K7M2Q9XD';
    expect(readCodeOrLink('friend', message, origin)).toBeUndefined();
  });

  it('does not take a word of a message for a code', () => {
    expect(readCodeOrLink('friend', 'see you tomorrow', origin)).toBeUndefined();
  });
});
