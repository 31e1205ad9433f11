import { parse } from '@ast-grep/napi';

import {
  declaredLiterals,
  declaredSurface,
  type Language,
  nativeFiles,
  nativeSurface,
  nativeText,
  parseFile,
  sentEvents,
  syntaxErrors,
} from './surfaces';

test.each([
  ['kotlin', 'fun ring() { play(1, 2 }'],
  ['kotlin', 'class Bell { fun ring() {}\n'],
  ['swift', 'func ring() { play(1, 2 }'],
  ['swift', 'struct Bell { func ring() {}\n'],
])('the %s parser refuses %j', (language, source) => {
  expect(syntaxErrors(parse(language, source).root())).not.toEqual([]);
});

describe.each<[string, Language]>([
  ['system-alarm', 'kotlin'],
  ['system-alarm', 'swift'],
  ['store-billing', 'kotlin'],
  ['store-billing', 'swift'],
])('%s in %s', (module, language) => {
  const declared = declaredSurface(module);
  const native = nativeSurface(module, language);

  test.each(nativeFiles(module, language))('%s parses', (path) => {
    expect(syntaxErrors(parseFile(path))).toEqual([]);
  });

  test('has the name that TypeScript asks for', () => {
    expect(declared.name).toBeDefined();
    expect(native.name).toBe(declared.name);
  });

  test('exports every declared function, with the same parameters', () => {
    expect(declared.functions).not.toEqual({});
    expect(native.functions).toEqual(declared.functions);
  });

  test('has every declared record, with the same fields and types', () => {
    expect(declared.records).not.toEqual({});
    expect(native.records).toMatchObject(declared.records);
  });

  test('declares and sends every declared event', () => {
    expect(declared.events).not.toEqual([]);
    expect(native.events).toEqual(declared.events);
    expect(sentEvents(module, language)).toEqual(declared.events);
  });
});

test.each<[string, Language, string]>([
  ['system-alarm', 'kotlin', 'WAKE_TASK'],
  ['store-billing', 'kotlin', 'NativePurchaseResult'],
  ['store-billing', 'kotlin', 'StoreErrorCode'],
  ['store-billing', 'swift', 'NativePurchaseResult'],
  ['store-billing', 'swift', 'StoreErrorCode'],
])('%s in %s spells %s as TypeScript does', (module, language, name) => {
  const literals = declaredLiterals(module, name);
  const text = nativeText(module, language);

  expect(literals).not.toEqual([]);
  expect(literals.filter((literal) => !text.includes(`"${literal}"`))).toEqual([]);
});

test('each system check is reported by the platform that has it', () => {
  const reportedIn = (language: Language) =>
    declaredLiterals('system-alarm', 'SystemCheck').filter((check) =>
      nativeText('system-alarm', language).includes(`["${check}"`),
    );

  expect(reportedIn('kotlin')).toEqual(['exactAlarms', 'fullScreen', 'battery']);
  expect(reportedIn('swift')).toEqual(['alarmKit']);
});
