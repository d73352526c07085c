import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

/** Each is both a Unicode script and a Noto Sans family. Arabic is here for Urdu. */
const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gurmukhi',
  'Gujarati',
  'Oriya',
  'Tamil',
  'Telugu',
  'Kannada',
  'Malayalam',
  'Arabic',
] as const;

export type Family = (typeof SCRIPTS)[number] | 'Latin' | 'Math';

/** A stretch of text that one font shapes as a whole. */
export interface Run {
  family: Family;
  text: string;
}

const scriptTests = SCRIPTS.map((script) => [script, RegExp(`\\p{sc=${script}}`, 'u')] as const);
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });
const opened: Record<string, Font> = {};

/** Parsed once for all documents, since that is most of the cost of drawing one. */
export function fontOf(family: Family, bold = false): Font {
  const suffix = family === 'Latin' ? '' : family;
  const weight = bold && family !== 'Math' ? '700Bold' : '400Regular';
  const folder = `@expo-google-fonts/noto-sans${suffix && `-${suffix.toLowerCase()}`}`;
  const file = `${folder}/${weight}/NotoSans${suffix}_${weight}.ttf`;
  return (opened[file] ??= create(readFileSync(resolve(file))) as Font);
}

/** What a reader sees as single letters: a conjunct with its vowel sign is one. */
export function lettersOf(text: string): string[] {
  return Array.from(graphemes.segment(text), ({ segment }) => segment);
}

function covers(family: Family, letter: string): boolean {
  return fontOf(family).hasGlyphForCodePoint(letter.codePointAt(0)!);
}

function familyOf(letter: string): Family {
  const script = scriptTests.find(([, test]) => test.test(letter))?.[0];
  // Signs such as ≥ and the danda belong to no one script.
  const shared = ['Latin', 'Math', 'Devanagari'] as const;
  return script ?? shared.find((family) => covers(family, letter)) ?? 'Latin';
}

/** Letters join correctly only when each script is shaped apart from its neighbours. */
export function runsOf(text: string): Run[] {
  if (/^[ -~]*$/.test(text)) return [{ family: 'Latin', text }];
  const runs: Run[] = [];
  for (const letter of lettersOf(text)) {
    const family = familyOf(letter);
    // Words of one script stay in one run, which is what puts Urdu's in right-to-left order.
    const space = runs.at(-1)?.text === ' ' && runs.at(-2)?.family === family ? runs.pop() : null;
    const last = runs.at(-1);
    if (last?.family === family) last.text += (space?.text ?? '') + letter;
    else runs.push({ family, text: letter });
  }
  return runs;
}
