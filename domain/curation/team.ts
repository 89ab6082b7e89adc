import type { CURATION_FORMAT } from './submissions';

export const MAX_TEAM_SIZE = 30;

/** `users/{uid}/producerSeats/{producerId}`: the right to edit that producer. */
export interface Seat {
  version: typeof CURATION_FORMAT;
  producerId: string;
  /** Seated by a moderator, so no teammate can remove them. */
  isOwner: boolean;
  since: number;
}

export interface Teammate {
  id: string;
  /** Empty for someone who has blocked the reader. */
  name: string;
  isOwner: boolean;
}

export const mayRemove = (uid: string, { id, isOwner }: Omit<Teammate, 'name'>) =>
  id === uid || !isOwner;
