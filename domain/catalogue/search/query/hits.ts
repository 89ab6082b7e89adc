import { once } from '../../../remember';
import type { RecordType } from '../../kinds';
import { inNameOrder } from '../../packs/nameOrder';
import type { Summary } from '../../tables';
import {
  BLOCK_SIZE,
  countDocs,
  firstDocs,
  inAny,
  isEmpty,
  passing,
  without,
  type Selection,
  type Test,
} from '../index/docSets';
import type { SearchIndex } from '../index/openIndex';
import type { Match } from './match';

/** The matches of one type. Nothing is counted, ranked or read until it is asked for. */
export interface Hits {
  count(): number;
  /** The best `limit`: by relevance, then by name. */
  top(limit: number): Summary[];
}

/** `matches` come best first, and share no document. */
export function hitsOf(index: SearchIndex, type: RecordType, matches: Match[]): Hits {
  const summaries = new Map<number, Summary>();
  function summaryOf(doc: number): Summary {
    if (!summaries.has(doc)) summaries.set(doc, index.summaryOf(type, doc));
    return summaries.get(doc)!;
  }

  /** Packed documents are already in name order; edited ones follow them and are merged in. */
  function firstByName(docs: Selection, limit: number): Summary[] {
    const isEdited = (block: number) => block * BLOCK_SIZE >= index.firstEditedDoc;
    const first = firstDocs(docs, limit);
    if (!isEdited(docs.blocks[docs.blocks.length - 1]!)) return first.map(summaryOf);
    const edited = firstDocs({ ...docs, blocks: docs.blocks.filter(isEdited) });
    const packed = first.filter((doc) => doc < index.firstEditedDoc);
    return inNameOrder(packed.concat(edited).map(summaryOf)).slice(0, limit);
  }

  function best(docs: Selection, tests: Test[], limit: number): Summary[] {
    if (isEmpty(docs)) return [];
    if (!tests[0] || countDocs(docs, docs.bits, 2) === 1) return firstByName(docs, limit);
    const passed = passing(docs, tests[0]);
    const better = best(passed, tests.slice(1), limit);
    if (better.length === limit) return better;
    const rest = without(docs, passed);
    return better.concat(best(rest, tests.slice(1), limit - better.length));
  }

  const current = index.current[type];
  return {
    count: once(() => matches.reduce((sum, { docs }) => sum + countDocs(docs, current()), 0)),
    top: (limit) =>
      matches.reduce((found: Summary[], { docs, ranking }) => {
        if (found.length >= limit || isEmpty(docs)) return found;
        return found.concat(best(inAny(docs, [current()]), ranking(), limit - found.length));
      }, []),
  };
}
