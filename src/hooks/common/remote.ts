import { reasonOf, Refusal, type Reason } from '../../../domain/calls/refusal';
import { reportError } from '../../platform/crashReports';

export type RemoteState<Value> =
  | { status: 'loading' | 'offline'; value?: undefined }
  | { status: 'error'; reason: Reason; value?: undefined }
  /** `stale`: the connection has dropped since this value arrived. */
  | { status: 'ready'; value: Value; stale: boolean };

/** Something from the server, as a screen sees it. */
export type Remote<Value> = RemoteState<Value> & { retry(): void };

export const isCutOff = (state: RemoteState<unknown>) =>
  state.status === 'offline' || (state.status === 'ready' && state.stale);

/** What to tell the user. A failure that nobody foresaw is also reported. */
export function explain(error: unknown): Reason {
  if (!(error instanceof Refusal)) reportError(error);
  return reasonOf(error);
}
