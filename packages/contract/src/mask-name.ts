const SYLLABIC = /^[\p{Script=Hangul}\p{Script=Han}]+$/u;

function maskWord(word: string): string {
  const letters = word.match(/\P{M}\p{M}*/gu) ?? [];
  const showsLast = letters.length > 2 && SYLLABIC.test(word);
  return letters
    .map((letter, at) => (at === 0 || (showsLast && at === letters.length - 1) ? letter : '*'))
    .join('');
}

/** Masks a name as Korean banks do: 김*수, 한*, J*** D**. Some part is always hidden. */
export function maskName(name: string): string {
  const unspaced = name.replaceAll(' ', '');
  const words = SYLLABIC.test(unspaced) ? [unspaced] : name.split(' ');
  const masked = words.map(maskWord).join(' ');
  return masked.includes('*') ? masked : [...words.slice(0, -1), '*'].join(' ');
}
