import ts from 'typescript';
import { DOCUMENT_ID, type Clause, type QueryShape } from './indexes';
import { placeOf, readSourceCode } from './sourceCode';
import { combinations, perCaller, spreadOut, trace, type Value } from './trace';

const CLIENT_SDK = 'firebase/firestore';
const CLAUSES = ['where', 'orderBy'];
const NEEDS_NO_INDEX = 'limit offset select startAt startAfter endAt endBefore'.split(' ');

function unreadable({ node }: Value): never {
  throw new Error(`${placeOf(node)}: cannot tell what "${node.getText()}" is in a query.`);
}

/**
 * Every filtered or ordered query that the code in these folders can make, with either SDK.
 * It throws at one that it cannot follow, so none goes unchecked.
 */
export function findQueries(folders: string[]): (QueryShape & { place: string })[] {
  const code = readSourceCode(folders);
  const clausesRead = new Set<ts.Node>();

  /** The Admin SDK has methods where the client SDK has functions, under the same names. */
  function asCall({ node, entries }: Value) {
    if (!ts.isCallExpression(node)) return { name: '', args: [] };
    const args = node.arguments.map((argument) => ({ node: argument, entries }));
    const callee = node.expression;
    return ts.isPropertyAccessExpression(callee)
      ? { name: callee.name.text, args, target: { node: callee.expression, entries } }
      : { name: code.importedName(callee, CLIENT_SDK) ?? '', args };
  }

  const texts = (value: Value): string[] =>
    code.textsOf(value.node) ??
    trace(value, code).flatMap((source) =>
      asCall(source).name === 'documentId'
        ? [DOCUMENT_ID]
        : (code.textsOf(source.node) ?? unreadable(source)),
    );

  /** Each choice is one clause, or none. */
  function clauseChoices(call: Value): Clause[][] {
    const { name, args } = asCall(call);
    if (NEEDS_NO_INDEX.includes(name)) return [[]];
    const [path, how] = args;
    if (!CLAUSES.includes(name) || !path) return unreadable(call);
    clausesRead.add(call.node);
    const operators = how ? texts(how) : ['asc'];
    return texts(path).flatMap((field) => operators.map((operator) => [{ field, operator }]));
  }

  const refined = (base: Value, choices: Clause[][]) =>
    shapes(base).flatMap((shape) =>
      choices.map((added) => ({ ...shape, clauses: [...shape.clauses, ...added] })),
    );

  const shapes = (value: Value): QueryShape[] =>
    trace(value, code).flatMap((source): QueryShape[] => {
      const { name, args, target } = asCall(source);
      if (name === 'collection' || name === 'collectionGroup') {
        const scope = name === 'collection' ? 'COLLECTION' : 'COLLECTION_GROUP';
        const paths = texts(args.at(-1) ?? source);
        return paths.map((path) => ({ collection: path.replace(/.*\//, ''), scope, clauses: [] }));
      }
      if (target) return refined(target, clauseChoices(source));
      const [base, ...constraints] = args;
      if (name !== 'query' || !base) return unreadable(source);
      const choices = spreadOut(constraints, code).flatMap((list) =>
        combinations(list.map((constraint) => trace(constraint, code).flatMap(clauseChoices))),
      );
      return refined(base, choices);
    });

  const sdkCalls = code.calls.map((node) => ({ node, ...asCall({ node, entries: new Map() }) }));
  // A chain's last call comes first, and reading it reads the rest.
  const queries = sdkCalls.flatMap(({ node, name, target }) => {
    const isQuery = target ? CLAUSES.includes(name) && !clausesRead.has(node) : name === 'query';
    const found = isQuery ? perCaller(node, code).flatMap(shapes) : [];
    return found.map((shape) => ({ ...shape, place: placeOf(node) }));
  });

  const stray = sdkCalls.find(({ node, name }) => CLAUSES.includes(name) && !clausesRead.has(node));
  if (stray) throw new Error(`${placeOf(stray.node)}: cannot tell which query this is part of.`);
  return queries;
}
