import { INVITE_CODE_LENGTH } from './partner/invite';

const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE0E\uFE0F]/g;
/** The zero of each run of decimal digits that phone keyboards type. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

const asciiDigits = (text: string): string =>
  text.replace(/[\u0660-\u17E9]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code < start + 10);
    return zero === undefined ? character : String(code - zero);
  });

const plainForm = (text: string): string =>
  asciiDigits(text.replace(INVISIBLE, '').normalize('NFKC'));

export const characterCount = (text: string): number => Array.from(text).length;

/** One tidy line for a name, label or question. Joiners stay, since emoji and Persian need them. */
export function cleanLine(text: string): string {
  const line = text
    .replace(/[\u200B\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\s\u0000-\u001F\u007F-\u009F]+/g, ' ')
    .trim()
    .normalize('NFC');
  return line.replace(INVISIBLE, '').trim() === '' ? '' : line;
}

/** What is wrong with a cleaned line that must be filled in, or null. */
export function lineProblem(line: string, max: number, ifEmpty: string): string | null {
  if (line === '') return ifEmpty;
  return characterCount(line) > max ? `Use up to ${max} characters.` : null;
}

export const cleanEmail = (text: string): string => plainForm(text).trim().toLowerCase();

export const digitsIn = (text: string): string => plainForm(text).replace(/\D/g, '');

/**
 * An answer without case or anything that only the keyboard chose.
 * Stored hashes depend on this, so a change needs a new hash format.
 */
export function normalizeAnswer(text: string): string {
  return (
    plainForm(text.replace(/[´`]/g, "'"))
      .replace(/[‘’‚‛ʼ′]/g, "'")
      .replace(/[“”„‟«»]/g, '"')
      .replace(/[-‐-―−]+/g, '-')
      .replace(/[يى]/g, 'ی')
      .replace(/ك/g, 'ک')
      // Passing through upper case folds ß with ss, and ı with i.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/ς/g, 'σ')
      .replace(/i\u0307+/g, 'i')
      .normalize('NFKC')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Codes match as scanned, except that phones disagree about a UPC's leading zero. */
export const normalizeWakeCode = (value: string): string =>
  /^\d{12}$/.test(value) ? `0${value}` : value;

const CODE_IN_MESSAGE = new RegExp(
  `(?:INVITE/|CODE(?:\\W+IS)?\\W+)((?:[ -]?[A-Z0-9]){${INVITE_CODE_LENGTH}})(?![A-Z0-9])`,
);

/** The code out of whatever was typed or pasted: spaced, dashed, a link or the whole invitation. */
export function normalizeInviteCode(text: string): string {
  const upper = plainForm(text).toUpperCase();
  return (CODE_IN_MESSAGE.exec(upper)?.[1] ?? upper).replace(/[^A-Z0-9]/g, '');
}
