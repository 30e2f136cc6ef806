import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { Platform } from 'react-native';
import ts from 'typescript';

/** Returns the app's Tailwind CSS for the current platform. */
export function compileTailwindCss(): string {
  const command = [
    require.resolve('tailwindcss/lib/cli'),
    '--input',
    'global.css',
    '--no-autoprefixer',
  ];
  return execFileSync(process.execPath, command, {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'ignore'],
  });
}

/** Returns the classes in the strings that `node` can evaluate to. Conditions and calls are skipped. */
function listClassNames(node: ts.Node): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) return node.text.split(/\s+/);
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(listClassNames);
  if (ts.isBinaryExpression(node)) return listClassNames(node.right);
  if (ts.isPropertyAssignment(node)) return listClassNames(node.initializer);
  if (ts.isCallExpression(node) || ts.isElementAccessExpression(node)) return [];
  return node.getChildren().flatMap(listClassNames);
}

/** True for a prop, variable, property or function that is named `className`, `rowClassName` etc. */
function declaresClassNames(node: ts.Node): boolean {
  const { name } = node as ts.NamedDeclaration;
  return name !== undefined && /class_?names?$/i.test(name.getText());
}

function findClassNames(node: ts.Node): string[] {
  if (declaresClassNames(node)) return listClassNames(node);
  return node.getChildren().flatMap(findClassNames);
}

/** Returns every class that the app's source can apply, in any state. */
export function listSourceClassNames(): string[] {
  const classNames = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => ({ path, source: readFileSync(`src/${path}`, 'utf8') }))
    .filter(({ source }) => /class_?name/i.test(source))
    .flatMap(({ path, source }) =>
      findClassNames(ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true)),
    );
  return [...new Set(classNames)].filter(Boolean);
}
