import fc from 'fast-check';
import { normalizeAnswer, normalizeInviteCode, normalizeWakeCode } from '.';
import { INVITE_ALPHABET } from './partner/invite';
import { cleanEmail, cleanLine, digitsIn, lineProblem } from './text';

describe('a partner answer', () => {
  test.each([
    ['New York', '\uFEFF  NEW\u00A0 york\r\n'],
    ['café', 'CAFE\u0301'],
    ["Joe's", 'Joe’s'],
    ["Joe's", 'Joe´s'],
    ['"hi"', '„hi“'],
    ['well--then...', 'well—then…'],
    ['Straße', 'STRASSE'],
    ['İzmir', 'izmir'],
    ['ΟΔΟΣ', 'οδος'],
    ['Москва', 'МОСКВА'],
    ['tokyo 2', 'ＴＯＫＹＯ\u3000２'],
    ['パン', 'ﾊﾟﾝ'],
    ['서울', '서울'.normalize('NFD')],
    ['علي', '\u200Fعلی'],
    ['42', '٤٢'],
    ['❤', '❤\uFE0F'],
  ])('%j matches %j', (written, typed) => {
    expect(normalizeAnswer(typed)).toBe(normalizeAnswer(written));
  });

  test.each([
    ['año', 'ano'],
    ['-5', '5'],
    ['1.5', '15'],
    ['パン', 'ハン'],
    ['🐱', '🐶'],
    ['कम', 'काम'],
  ])('%j differs from %j', (written, typed) =>
    expect(normalizeAnswer(typed)).not.toBe(normalizeAnswer(written)),
  );

  test('its Unicode form and the spaces around it never matter', () => {
    const texts = fc.string({ unit: 'grapheme-composite' });
    const matches = (text) =>
      expect(normalizeAnswer(` ${text.normalize('NFD')}\n`)).toBe(normalizeAnswer(text));
    fc.assert(fc.property(texts, matches), { seed: 1, numRuns: 2000 });
  });
});

describe('an invite code', () => {
  const invitation = (code) =>
    `Wake up with me on Twinbell. My code is ${code}. twinbell://invite/${code}`;

  test.each([
    ' abc 234\n',
    'ABC–234',
    'ＡＢＣ２３４',
    'abc۲۳۴',
    '\u200E“ABC234”',
    'Code: abc234',
    'code ABC234',
    'my code is\n"ABC 234"',
    'twinbell://invite/abc234/',
    'Wake up with me on Twinbell. My code is\u00A0ABC234.',
    `[07:02] Ben: ${invitation('ABC234')}`,
  ])('is found in %j', (text) => expect(normalizeInviteCode(text)).toBe('ABC234'));

  test('is found in every invitation', () => {
    const codes = fc.string({
      unit: fc.constantFrom(...INVITE_ALPHABET),
      minLength: 6,
      maxLength: 6,
    });
    const isFound = (code) => expect(normalizeInviteCode(invitation(code))).toBe(code);
    fc.assert(fc.property(codes, isFound), { seed: 1 });
  });

  test('is not cut out of a longer one', () => {
    expect(normalizeInviteCode('twinbell://invite/ABC2345')).not.toHaveLength(6);
  });
});

test('wake codes are compared as scanned, apart from the leading zero of a UPC', () => {
  expect(normalizeWakeCode('036000291452')).toBe('0036000291452');
  const others = ['0036000291452', '96385074', ' Hello ', 'https://example.com/A'];
  expect(others.map(normalizeWakeCode)).toEqual(others);
});

test.each(
  'arab arabext beng deva fullwide gujr guru khmr knda laoo mlym mymr orya tamldec telu thai tibt'.split(
    ' ',
  ),
)('digits from a %s keypad are read', (numberingSystem) => {
  expect(digitsIn((1234567890).toLocaleString('en', { numberingSystem }))).toBe('1234567890');
});

test('a line is tidied, keeps its emoji whole, and is measured in code points', () => {
  expect(cleanLine('\uFEFF Gym\t\r\nday 👩‍👧 ')).toBe('Gym day 👩‍👧');
  expect(lineProblem(cleanLine('\u200D \u2060'), 3, 'Empty')).toBe('Empty');
  expect(lineProblem('😴😴😴', 3, 'Empty')).toBeNull();
  expect(lineProblem('abcd', 3, 'Empty')).toBe('Use up to 3 characters.');
});

test('an email address loses what pasting and the keyboard added', () => {
  expect(cleanEmail('\u200B Ada＠Example.com\n')).toBe('ada@example.com');
});
