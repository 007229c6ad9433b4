const UNITS_IN_WHOLE_TEXT = 70;
const UNITS_IN_PART = 67;

const encode = (text: string) => Buffer.from(text, 'utf16le').swap16();

/** Never between the halves of a surrogate pair, since a phone may decode each part alone. */
function split(text: string): string[] {
  const pieces = [];
  let piece = '';
  for (const character of text) {
    if (piece.length + character.length > UNITS_IN_PART) {
      pieces.push(piece);
      piece = '';
    }
    piece += character;
  }
  return [...pieces, piece];
}

/** A text as UCS-2 short messages. The parts of a long one share a one-byte `reference`. */
export function toParts(text: string, reference: number): Buffer[] {
  if (text.length <= UNITS_IN_WHOLE_TEXT) return [encode(text)];
  return split(text).map((piece, at, { length }) => {
    // Five bytes follow: element 0, "concatenated", with its three bytes of data.
    const header = Buffer.from([5, 0, 3, reference, length, at + 1]);
    return Buffer.concat([header, encode(piece)]);
  });
}
