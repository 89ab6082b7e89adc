import { groupBy } from './collections';
import { countLine } from './counts';
import type { RowOrigin } from './rows';

export interface ReportEntry extends RowOrigin {
  outcome: 'left out' | 'mended' | 'merged';
  /** The same words for every row of its kind, so that they can be counted. */
  reason: string;
  detail?: string;
}

/** Every row that did not reach the catalogue as it was written, and why. */
export class Report {
  readonly entries: ReportEntry[] = [];

  readonly leftOut = this.recorder('left out');
  readonly mended = this.recorder('mended');
  readonly merged = this.recorder('merged');

  /** A line for each source and reason, with its count. */
  summary(): string[] {
    const groups = groupBy(this.entries, (e) => [`${e.source}: ${e.outcome}, ${e.reason}`]);
    return [...groups]
      .sort(([a], [b]) => a.localeCompare(b, 'en'))
      .map(([label, entries]) => countLine(entries.length, label));
  }

  private recorder(outcome: ReportEntry['outcome']) {
    return ({ source, ref, name }: RowOrigin, reason: string, detail?: string): undefined => {
      this.entries.push({ source, ref, name, outcome, reason, detail });
    };
  }
}

// Quoting as JSON keeps a row's line breaks and terminal escapes from acting on the output.
const quote = (text: string) => JSON.stringify(text.slice(0, 200));

export const describeEntry = ({ source, ref, name, outcome, reason, detail }: ReportEntry) =>
  `${source} ${ref} ${quote(name)}: ${outcome}, ${reason}${detail ? `: ${quote(detail)}` : ''}`;
