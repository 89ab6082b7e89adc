import { ranked } from '../ranking';
import { afterRound, newPlayer, newRound, playersOf, type Room, type RoomAnswer } from '../rooms';
import { makeQuestion, RIGHT, WRONG } from './samples';

test('a right answer earns 500 points and up to 500 for speed, and equal scores share a rank', () => {
  const memberIds = ['wrong', 'silent', 'last', 'halfway', 'instant'];
  const room: Room = {
    version: 1,
    hostId: 'wrong',
    code: 'ABC123',
    quizId: 'grapes',
    questionIds: ['a', 'b'],
    state: 'live',
    currentIndex: 0,
    reveal: null,
    memberIds,
    players: Object.fromEntries(memberIds.map((id) => [id, newPlayer(id)])),
    expiresAt: 1,
  };
  const answer = (authorId: string, chosen: number, at: number): RoomAnswer => ({
    version: 1,
    authorId,
    index: 0,
    chosen,
    at,
  });
  const question = makeQuestion(1);
  const played = {
    question,
    round: newRound(question, 0),
    answers: [
      answer('instant', RIGHT, 0),
      answer('halfway', RIGHT, 10_000),
      answer('last', RIGHT, 20_900),
      answer('wrong', WRONG, 0),
      answer('left', RIGHT, 0),
    ],
  };

  const once = afterRound(room, played, 21_000);
  expect(ranked(playersOf(once)).map(({ rank, id, score }) => [rank, id, score])).toEqual([
    [1, 'instant', 1000],
    [2, 'halfway', 750],
    [3, 'last', 500],
    [4, 'silent', 0],
    [4, 'wrong', 0],
  ]);
  expect(once).toMatchObject({ state: 'live', currentIndex: 1 });
  expect(afterRound(once, played, 42_000)).toMatchObject({
    state: 'ended',
    players: { halfway: { score: 1500, gained: 750 } },
  });
});
