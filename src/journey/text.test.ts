import { countCharacters, normalizeText, truncateCharacters } from './text';

const FAMILY = '👨‍👩‍👧';

test('counts an emoji sequence and a flag as one character each', () => {
  expect(countCharacters(`a${FAMILY}🇵🇹`)).toBe(3);
});

test('never splits an emoji sequence at the limit', () => {
  expect(truncateCharacters(`a${FAMILY}b`, 2)).toBe(`a${FAMILY}`);
});

test('leaves no whitespace at either end of a truncated text', () => {
  expect(normalizeText('  old town ', 4)).toBe('old');
});
