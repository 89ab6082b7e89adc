import fc from 'fast-check';
import { afterBlock, newGroup, withInvited, withJoined, withoutPerson, type Group } from '../group';
import { MAX_GROUP_SIZE } from '../limits';

const person = (id: string) => ({ id, name: id.toUpperCase() });
const start = newGroup('g', 'Tuesday', person('a'));

it('counts invited people towards the size', () => {
  const others = Array.from({ length: MAX_GROUP_SIZE - 1 }, (_, n) => person(`p${n}`));
  const full = withInvited(start, 'a', others);
  expect(withInvited(full, 'a', others)).toEqual(full);
  expect(() => withInvited(full, 'a', [person('z')])).toThrow('groupFull');
});

it('always has a member as owner and inviter, and names nobody who has gone', () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const step = fc.tuple(
    fc.constantFrom('invite', 'invite', 'join', 'join', 'leave', 'block'),
    id,
    id,
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 30 }), (steps) => {
      let group: Group | undefined = start;
      for (const [action, x, y] of steps) {
        if (action === 'invite' && group.memberIds.includes(x))
          group = withInvited(group, x, [person(y)]);
        else if (action === 'join' && group.peopleIds.includes(x)) group = withJoined(group, x);
        else if (action === 'leave') group = withoutPerson(group, x);
        else if (action === 'block' && x !== y) group = afterBlock(group, x, y);
        if (!group) return;
        const { memberIds, ownerId, invites, names, peopleIds } = group;
        expect(memberIds).toEqual(
          expect.arrayContaining([ownerId, ...invites.map(({ byId }) => byId)]),
        );
        expect(Object.entries(names)).toEqual(peopleIds.map((each) => [each, each.toUpperCase()]));
      }
    }),
  );
});
