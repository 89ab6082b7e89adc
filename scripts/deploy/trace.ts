import ts from 'typescript';
import { returnedBy, type SourceCode } from './sourceCode';

/** An expression, with the call that each function around it was entered through, where known. */
export interface Value<Node extends ts.Node = ts.Node> {
  node: Node;
  entries: ReadonlyMap<ts.Node, Value<ts.CallExpression>>;
}

/** What each call passes for a parameter: the call that its function was entered by, or else any. */
function argumentsFor(parameter: ts.ParameterDeclaration, { entries }: Value, code: SourceCode) {
  const entry = entries.get(parameter.parent);
  const calls = entry ? [entry] : code.callsOf(parameter.parent).map((node) => ({ node, entries }));
  if (calls.length === 0) return undefined;
  const position = parameter.parent.parameters.indexOf(parameter);
  return calls.map((call): Value[] => {
    const end = parameter.dotDotDotToken ? undefined : position + 1;
    const passed = call.node.arguments.slice(position, end);
    const given = passed.length === 0 && parameter.initializer ? [parameter.initializer] : passed;
    return given.map((node) => ({ node, entries: call.entries }));
  });
}

function stepBack(value: Value, code: SourceCode): Value[] | undefined {
  const { node, entries } = value;
  const here = (...nodes: ts.Node[]) => nodes.map((next) => ({ node: next, entries }));
  if (ts.isAsExpression(node) || ts.isParenthesizedExpression(node)) return here(node.expression);
  if (ts.isConditionalExpression(node)) return here(node.whenTrue, node.whenFalse);

  if (ts.isCallExpression(node)) {
    const callee = code.functionNamed(node.expression);
    if (!callee || entries.has(callee)) return undefined;
    const inside = new Map(entries).set(callee, { node, entries });
    return returnedBy(callee).map((returned) => ({ node: returned, entries: inside }));
  }

  const declared = code.declarationOf(node);
  if (declared && ts.isParameter(declared)) return argumentsFor(declared, value, code)?.flat();
  const isConstant = declared && ts.getCombinedNodeFlags(declared) & ts.NodeFlags.Const;
  return isConstant && ts.isVariableDeclaration(declared) && declared.initializer
    ? here(declared.initializer)
    : undefined;
}

/** Follows constants, parameters, branches and the project's functions to all that a value can be. */
export function trace(value: Value, code: SourceCode): Value[] {
  return stepBack(value, code)?.flatMap((earlier) => trace(earlier, code)) ?? [value];
}

/** The value once for each call of the function around it, so that one call's arguments stay together. */
export function perCaller<Node extends ts.Node>(node: Node, code: SourceCode): Value<Node>[] {
  const entries = new Map();
  const around = ts.findAncestor(node, ts.isFunctionLike);
  const calls = around ? code.callsOf(around) : [];
  if (!around || calls.length === 0) return [{ node, entries }];
  return calls.map((call) => ({ node, entries: new Map([[around, { node: call, entries }]]) }));
}

/** Every way to take one choice from each step. */
export const combinations = <Item>(steps: Item[][][]): Item[][] =>
  steps.reduce<Item[][]>(
    (heads, choices) => heads.flatMap((head) => choices.map((choice) => [...head, ...choice])),
    [[]],
  );

/** Every list that these arguments can be, with each `...` written out. */
export function spreadOut(values: Value[], code: SourceCode): Value[][] {
  function listsIn(list: Value): Value[][] {
    const declared = code.declarationOf(list.node);
    if (declared && ts.isParameter(declared) && declared.dotDotDotToken) {
      const passed = argumentsFor(declared, list, code);
      return passed?.flatMap((items) => spreadOut(items, code)) ?? [[list]];
    }
    return trace(list, code).flatMap(({ node, entries }) =>
      ts.isArrayLiteralExpression(node)
        ? spreadOut(
            node.elements.map((element) => ({ node: element, entries })),
            code,
          )
        : [[{ node, entries }]],
    );
  }
  return combinations(
    values.map(({ node, entries }) =>
      ts.isSpreadElement(node)
        ? listsIn({ node: node.expression, entries })
        : [[{ node, entries }]],
    ),
  );
}
