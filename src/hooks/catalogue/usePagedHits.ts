import { useMemo, useState } from 'react';
import type { Hits } from '../../../domain/catalogue/search/query/hits';

/** As many rows as a list has scrolled to. A new `question` starts again from the first page. */
export function usePagedHits(hits: Hits, question: string, pageSize: number) {
  const [reached, setReached] = useState({ question, limit: pageSize });
  const limit = reached.question === question ? reached.limit : pageSize;
  const rows = useMemo(() => hits.top(limit), [hits, limit]);
  return {
    rows,
    showMore() {
      if (rows.length === limit)
        setReached({ question, limit: limit + Math.max(pageSize, limit >> 1) });
    },
  };
}
