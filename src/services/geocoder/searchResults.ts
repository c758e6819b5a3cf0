import type { PlaceSearchResult } from '@/types';

/** Joins the names that enclose `placeName`, smallest first, without repeating one. */
export function describeRegion(placeName: string, names: (string | null | undefined)[]): string {
  return [...new Set(names)].filter((name) => name && name !== placeName).join(', ');
}

/** Keeps the first of the results that a list would show with the same text. */
export function removeDuplicateResults(results: PlaceSearchResult[]): PlaceSearchResult[] {
  const resultsByLabel = new Map<string, PlaceSearchResult>();
  for (const result of results) {
    const label = `${result.placeName}\n${result.region}`;
    if (!resultsByLabel.has(label)) resultsByLabel.set(label, result);
  }
  return [...resultsByLabel.values()];
}

export function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The results that contain each word of `text`, those whose name starts with it first. */
export function filterResults(results: PlaceSearchResult[], text: string): PlaceSearchResult[] {
  const words = foldCaseAndAccents(text).match(/[^\s,]+/g);
  if (!words) return [];
  const matches = results.filter(({ placeName, region }) => {
    const label = foldCaseAndAccents(`${placeName} ${region}`);
    return words.every((word) => label.includes(word));
  });
  const prefixMatches = matches.filter(({ placeName }) =>
    foldCaseAndAccents(placeName).startsWith(words[0]),
  );
  return removeDuplicateResults([...prefixMatches, ...matches]);
}
