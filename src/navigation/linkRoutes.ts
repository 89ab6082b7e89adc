import { StackActions } from '@react-navigation/native';
import { isCodeKind } from '../../domain/codes';
import { linkFor, type LinkKind, type LinkTarget } from '../../domain/links';
import { linkOrigin } from '../platform/links';
import type { MemberParams } from './types';

const SCREENS = {
  friend: 'AddFriend',
  room: 'JoinRoom',
  flight: 'JoinFlight',
  challenge: 'Challenge',
  quiz: 'Quiz',
  producer: 'Producer',
  drink: 'Drink',
  venue: 'Venue',
  region: 'Region',
} satisfies Record<LinkKind, keyof MemberParams>;

export const routeFor = ({ kind, id }: LinkTarget) => ({
  name: SCREENS[kind],
  params: isCodeKind(kind) ? { code: id } : { id },
});

/** Always on top of what is open, so that no unsaved note or unanswered invite is replaced. */
export function pushFor(target: LinkTarget) {
  const { name, params } = routeFor(target);
  return StackActions.push(name, params);
}

export const linkTo = (target: LinkTarget) => linkFor(target, linkOrigin);
