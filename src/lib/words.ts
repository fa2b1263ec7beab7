type Part = string | null | undefined | false;

/** "Apt 104 · Mei Tanaka", leaving out what is missing. */
export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

/** The same for a screen reader, which pauses at commas. */
export const spoken = (...parts: Part[]) => parts.filter(Boolean).join(', ');

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const countCharacters = (text: string) => [...text].length;

const wordsOf = (text: string) => text.split(/\s+/).filter(Boolean);

export const firstName = (name: string) => wordsOf(name)[0] ?? name;

export function initials(name: string) {
  const letters = wordsOf(name).map((word) => [...word][0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** Letters whose stroke Unicode does not treat as an accent. */
const STROKED: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i' };

const plain = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,-]/g, '')
    .replace(/[łøđı]/g, (letter) => STROKED[letter] ?? letter);

/** Whether every word typed is in the text, whatever the case, accents and punctuation. */
export function matchesSearch(text: string, search: string) {
  const haystack = wordsOf(plain(text)).join('');
  return wordsOf(plain(search)).every((word) => haystack.includes(word));
}
