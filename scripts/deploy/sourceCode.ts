import ts from 'typescript';

/** Packages are left unread, which makes this many times quicker than a type check. */
const OPTIONS: ts.CompilerOptions = {
  lib: ['lib.es5.d.ts'],
  types: [],
  module: ts.ModuleKind.Preserve,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
};

function compile(files: string[]): ts.Program {
  const host = ts.createCompilerHost(OPTIONS);
  host.resolveModuleNameLiterals = (names, from) =>
    names.map(({ text }) =>
      text.startsWith('.')
        ? ts.resolveModuleName(text, from, OPTIONS, host)
        : { resolvedModule: undefined },
    );
  return ts.createProgram(files, OPTIONS, host);
}

export type SourceCode = ReturnType<typeof readSourceCode>;

/** The calls written in these folders, outside tests, and ways to follow a name to its meaning. */
export function readSourceCode(folders: string[]) {
  const files = folders.flatMap((folder) =>
    ts.sys.readDirectory(folder, ['.ts', '.tsx'], ['**/__tests__']),
  );
  const program = compile(files);
  const checker = program.getTypeChecker();

  const calls: ts.CallExpression[] = [];
  const collectCalls = (node: ts.Node): void => {
    if (ts.isCallExpression(node)) calls.push(node);
    node.forEachChild(collectCalls);
  };
  for (const file of files) collectCalls(program.getSourceFile(file)!);

  function declarationOf(name: ts.Node): ts.Declaration | undefined {
    const symbol = ts.isIdentifier(name) ? checker.getSymbolAtLocation(name) : undefined;
    const isImported = symbol && symbol.flags & ts.SymbolFlags.Alias;
    return (isImported ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  }

  function functionNamed(name: ts.Node) {
    const declared = declarationOf(name);
    const found = declared && ts.isVariableDeclaration(declared) ? declared.initializer : declared;
    return found && (ts.isFunctionDeclaration(found) || ts.isArrowFunction(found))
      ? found
      : undefined;
  }

  /** A function goes by its own name, its variable's, or that of the parameter it is passed as. */
  function callsOf(callee: ts.Node): ts.CallExpression[] {
    const { parent } = callee;
    let known: ts.Node | undefined = ts.isVariableDeclaration(parent) ? parent : callee;
    if (ts.isCallExpression(parent)) {
      const position = parent.arguments.findIndex((argument) => argument === callee);
      known = functionNamed(parent.expression)?.parameters[position];
    }
    return known ? calls.filter(({ expression }) => declarationOf(expression) === known) : [];
  }

  /** The name under which `from` exports it, if that is where it was imported from. */
  function importedName(name: ts.Node, from: string): string | undefined {
    const declared = ts.isIdentifier(name) && checker.getSymbolAtLocation(name)?.declarations?.[0];
    if (!declared || !ts.isImportSpecifier(declared)) return undefined;
    const { moduleSpecifier } = declared.parent.parent.parent;
    const matches = ts.isStringLiteral(moduleSpecifier) && moduleSpecifier.text === from;
    return matches ? (declared.propertyName ?? declared.name).text : undefined;
  }

  /** Every text that the expression's type allows, if it allows only a few. */
  function textsOf(expression: ts.Node): string[] | undefined {
    const exact = checker.getTypeAtLocation(expression);
    const type = checker.getBaseConstraintOfType(exact) ?? exact;
    const members = type.isUnion() ? type.types : [type];
    return members.every((member) => member.isStringLiteral())
      ? members.map(({ value }) => value)
      : undefined;
  }

  return { calls, declarationOf, functionNamed, callsOf, importedName, textsOf };
}

export function returnedBy({ body }: ts.FunctionLikeDeclaration): ts.Expression[] {
  if (body && !ts.isBlock(body)) return [body];
  const returned: ts.Expression[] = [];
  const collect = (node: ts.Node): void => {
    if (ts.isReturnStatement(node) && node.expression) returned.push(node.expression);
    else if (!ts.isFunctionLike(node)) node.forEachChild(collect);
  };
  body?.forEachChild(collect);
  return returned;
}

export function placeOf(node: ts.Node): string {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}
