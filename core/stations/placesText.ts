/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

/** `foldText` for many lines in one call. Line breaks and runs of spaces stay. */
export function foldLines(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .replace(/[ßæœøđðþłħıə]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[^\n a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g, ' ');
}

/** Lower-case words without accents or punctuation, so that spellings of one name compare equal. */
export function foldText(text: string): string {
  return foldLines(text)
    .replace(/[\n ]+/g, ' ')
    .trim();
}
