export const DOCUMENT_ID = '__name__';

export interface Clause {
  field: string;
  /** A filter's operator, or an ordering's `asc` or `desc`. */
  operator: string;
}

export interface QueryShape {
  collection: string;
  scope: 'COLLECTION' | 'COLLECTION_GROUP';
  clauses: Clause[];
}

interface Mode {
  order?: string;
  arrayConfig?: string;
}

/** `firestore.indexes.json` */
export interface IndexFile {
  indexes: {
    collectionGroup: string;
    queryScope: string;
    fields: (Mode & { fieldPath: string })[];
  }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Mode & { queryScope: string })[];
  }[];
}

interface Column {
  field: string;
  mode: string | undefined;
}

const MATCHING: Record<string, string> = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const ORDERING: Record<string, string> = { asc: 'ASCENDING', desc: 'DESCENDING' };

const modeOf = ({ order, arrayConfig }: Mode) => order ?? arrayConfig;
const spell = ({ field, mode }: Column) => `${field} ${mode}`;

/** An index starts with the matched fields, in any order, and ends with the sorted ones. */
function columnsFor({ clauses }: QueryShape) {
  const pick = (modes: Record<string, string>): Column[] =>
    clauses.flatMap(({ field, operator }) =>
      operator in modes ? { field, mode: modes[operator] } : [],
    );
  const sorted = pick(ORDERING);
  const modeAt = (place: number) => sorted.at(place)?.mode ?? 'ASCENDING';
  // A range sorts by its field, whether or not the query says so.
  const ranges = clauses.filter(({ operator }) => !(operator in MATCHING));
  for (const field of ranges.map((range) => range.field).sort())
    if (!sorted.some((column) => column.field === field)) sorted.push({ field, mode: modeAt(-1) });
  // Every index ends with the document id, in the direction of its last field.
  if (sorted.at(-1)?.field === DOCUMENT_ID && modeAt(-1) === modeAt(-2)) sorted.pop();
  return { matched: pick(MATCHING).filter(({ field }) => field !== DOCUMENT_ID), sorted };
}

/** An override replaces the automatic indexes of its field and of every field inside it. */
function hasSingleFieldIndex({ collection, scope }: QueryShape, column: Column, file: IndexFile) {
  const [override] = file.fieldOverrides
    .filter(({ collectionGroup }) => collectionGroup === collection)
    .filter(({ fieldPath }) => fieldPath === '*' || `${column.field}.`.startsWith(`${fieldPath}.`))
    .sort((a, b) => b.fieldPath.length - a.fieldPath.length);
  if (!override) return scope === 'COLLECTION' && column.field !== DOCUMENT_ID;
  return override.indexes.some(
    (index) => index.queryScope === scope && modeOf(index) === column.mode,
  );
}

/** The index that deployed Firestore would demand for this query, if the file lacks it. */
export function missingIndex(query: QueryShape, file: IndexFile): string | undefined {
  const { matched, sorted } = columnsFor(query);
  const columns = [...matched, ...sorted];
  const onlyEqualities = sorted.length === 0 && matched.every(({ mode }) => mode !== 'CONTAINS');
  const isSimple = columns.length === 1 || onlyEqualities;
  if (isSimple && columns.every((column) => hasSingleFieldIndex(query, column, file)))
    return undefined;

  const layout = (all: Column[]) => {
    const spelt = all.map(spell);
    return [...spelt.slice(0, matched.length).sort(), ...spelt.slice(matched.length)].join(', ');
  };
  const hasComposite = file.indexes.some(
    ({ collectionGroup, queryScope, fields }) =>
      collectionGroup === query.collection &&
      queryScope === query.scope &&
      layout(fields.map((one) => ({ field: one.fieldPath, mode: modeOf(one) }))) ===
        layout(columns),
  );
  return hasComposite ? undefined : `${query.scope} ${query.collection}: ${layout(columns)}`;
}
