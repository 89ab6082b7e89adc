import type { UndatedEdit } from './types';

/**
 * When an edit was made, by the server's clock. An impossible answer means that the phone's
 * clock was changed in between; the edit then counts as made now, so that it is not lost.
 */
export function dateEdit(edit: UndatedEdit, now: { phone: number; server: number }): number {
  const time = Math.round(edit.phoneTime + now.server - now.phone);
  const possible = time > edit.after && time <= now.server;
  return possible ? time : Math.max(Math.round(now.server), edit.after + 1);
}
