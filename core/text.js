// Control characters, and the marks that reorder the text around a name.
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** One printable line: safe on a screen, in a database and in a terminal. */
export const cleanText = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(LONE_SURROGATE, '')
    .replace(UNPRINTABLE, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** A serial or a pairing code, however it was typed. */
export const cleanCode = (text) =>
  cleanText(text)
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015\u2212]/g, '')
    .toUpperCase();

export const lengthOf = (text) => [...text].length;

export const cutTo = (text, length) =>
  (text.length > length ? [...text].slice(0, length).join('') : text).trim();

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

export function formatDuration(minutes) {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (!hours) return `${rest} min`;
  return rest ? `${hours} h ${rest} min` : `${hours} h`;
}
