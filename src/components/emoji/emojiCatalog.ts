import type * as EmojiKeyboard from 'rn-emoji-keyboard';

export interface Emoji {
  emoji: string;
  name: string;
  keywords?: string[];
}

/** In display order, travel first. */
export const EMOJI_CATEGORIES = [
  { id: 'travel_places', label: 'Travel' },
  { id: 'animals_nature', label: 'Nature' },
  { id: 'food_drink', label: 'Food' },
  { id: 'activities', label: 'Activities' },
  { id: 'smileys_emotion', label: 'Smileys' },
  { id: 'people_body', label: 'People' },
  { id: 'objects', label: 'Objects' },
  { id: 'symbols', label: 'Symbols' },
  { id: 'flags', label: 'Flags' },
] as const;

export type EmojiCategoryId = (typeof EMOJI_CATEGORIES)[number]['id'];

export function listEmojis(categoryId: EmojiCategoryId): Emoji[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run at start-up.
  const { emojisByCategory } = require('rn-emoji-keyboard') as typeof EmojiKeyboard;
  return emojisByCategory.find(({ title }) => title === categoryId)?.data ?? [];
}

/** Matches the start of a word in a name or a keyword, or a pasted emoji. */
export function searchEmojis(query: string): Emoji[] {
  const terms = query.toLowerCase().trim().split(/\s+/);
  return EMOJI_CATEGORIES.flatMap(({ id }) => listEmojis(id)).filter(
    ({ emoji, name, keywords = [] }) => {
      const text = ` ${emoji} ${name} ${keywords.join(' ')}`.toLowerCase();
      return terms.every((term) => text.includes(` ${term}`));
    },
  );
}
