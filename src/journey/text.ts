import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, so an emoji sequence is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** The first `maxLength` user-perceived characters. */
export function truncateCharacters(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxLength) break;
    characters.push(character);
  }
  return characters.join('');
}

/** The stored form of a caption or a typed name. */
export function normalizeText(text: string, maxLength: number): string {
  return truncateCharacters(text.trim(), maxLength).trimEnd();
}
