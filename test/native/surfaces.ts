import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { filesUnder, ROOT } from './project';

registerDynamicLanguage({ kotlin, swift });

export type Language = 'kotlin' | 'swift';

/** What crosses the bridge. Parameters and fields read `name: type`, in TypeScript's spelling. */
export interface Surface {
  name: string | undefined;
  events: string[];
  functions: Record<string, string[]>;
  records: Record<string, string[]>;
}

const PROVIDED_BY_EXPO = ['addListener', 'remove'];
const GRAMMARS: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

export function parseFile(path: string): SgNode {
  const grammar = GRAMMARS[extname(path)] ?? Lang.TypeScript;
  return parse(grammar, readFileSync(join(ROOT, path), 'utf8')).root();
}

export function nativeFiles(module: string, language: Language): string[] {
  return language === 'kotlin'
    ? filesUnder(`modules/${module}/android/src`, '.kt')
    : filesUnder(`modules/${module}/ios`, '.swift');
}

export function nativeText(module: string, language: Language): string {
  return nativeFiles(module, language)
    .map((path) => readFileSync(join(ROOT, path), 'utf8'))
    .join('\n');
}

/** The parser marks what it cannot read as an error, and fills in what is missing with empty nodes. */
export function syntaxErrors(node: SgNode): string[] {
  if (node.kind() !== 'ERROR' && node.text() !== '') return node.children().flatMap(syntaxErrors);
  return [`line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`];
}

const all = (node: SgNode, kind: string) => node.findAll({ rule: { kind } });
const childText = (node: SgNode, kind: string) =>
  node
    .children()
    .find((child) => child.kind() === kind)
    ?.text() ?? '';
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '');

/** Unions of string literals cross the bridge as plain strings. */
function widen(declaration: string): string {
  return declaration
    .replace(/'\w+'( \| '\w+')*|SystemCheck/g, 'string')
    .replace(/Partial<(.+)>/, '$1');
}

function inTypeScript(declaration: string): string {
  return declaration
    .trim()
    .replace(/Map<(\w+), (\w+)>|\[(\w+): (\w+)\]/, 'Record<$1$3, $2$4>')
    .replace(/List<(\w+)>|\[(\w+)\]/, '$1$2[]')
    .replace(/\bString\b/, 'string')
    .replace(/\b(Int|Double)\b/, 'number')
    .replace(/\bBool(ean)?\b/, 'boolean')
    .replace(/\?$/, ' | null');
}

export function declaredSurface(module: string): Surface {
  const root = parseFile(`modules/${module}/index.ts`);
  const methods = all(root, 'method_signature').map((method): [string, string[]] => [
    childText(method, 'property_identifier'),
    all(method, 'required_parameter').map((parameter) => widen(parameter.text())),
  ]);
  const interfaces = all(root, 'interface_declaration').map((type): [string, string[]] => [
    childText(type, 'type_identifier'),
    all(type, 'property_signature').map((field) => widen(field.text())),
  ]);
  return {
    name: captures(root.text(), /requireOptionalNativeModule<\w+>\('(\w+)'\)/g)[0],
    events: captures(root.text(), /addListener\(\s*event: '(\w+)'/g),
    functions: Object.fromEntries(methods.filter(([name]) => !PROVIDED_BY_EXPO.includes(name))),
    records: Object.fromEntries(interfaces.filter(([, fields]) => fields.length > 0)),
  };
}

export function nativeSurface(module: string, language: Language): Surface {
  const text = nativeText(module, language);
  const definition =
    language === 'kotlin'
      ? /AsyncFunction(?:<\w+>)?\("(\w+)"\)(?: Coroutine)? \{(?:(.*)->)?/g
      : /AsyncFunction\("(\w+)"\) \{ \((.*?)\)/g;
  const functions = [...text.matchAll(definition)].map(([, name, parameters = '']) => [
    name,
    parameters.split(',').map(inTypeScript).filter(Boolean),
  ]);
  const records = nativeFiles(module, language)
    .flatMap((path) => all(parseFile(path), 'class_declaration'))
    .filter((type) => /: Record\b/.test(type.text()))
    .map((type) => [
      childText(type, 'type_identifier'),
      captures(type.text(), /@Field va[lr] (.+?)(?: = .*|,)?$/gm).map(inTypeScript),
    ]);
  return {
    name: captures(text, /\bName\("(\w+)"\)/g)[0],
    events: captures(text, /\bEvents\("(\w+)"\)/g),
    functions: Object.fromEntries(functions),
    records: Object.fromEntries(records),
  };
}

export function sentEvents(module: string, language: Language): string[] {
  return [...new Set(captures(nativeText(module, language), /sendEvent\("(\w+)"/g))];
}

/** The string literals in one exported type or constant of a module's index.ts. */
export function declaredLiterals(module: string, name: string): string[] {
  return all(parseFile(`modules/${module}/index.ts`), 'export_statement')
    .filter((statement) => statement.text().split(/\s+/)[2] === name)
    .flatMap((statement) => all(statement, 'string_fragment').map((literal) => literal.text()));
}
