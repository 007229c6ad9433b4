/** Safari ends a composition before it reports the key, and marks that key with this code. */
const INPUT_METHOD_KEY_CODE = 229;

/** Enter sends, unless it only finishes a Hangul syllable or Shift asks for a new line. */
export const isSendKey = ({ nativeEvent: key }: { nativeEvent: KeyboardEvent }): boolean =>
  key.key === 'Enter' && !key.shiftKey && !key.isComposing && key.keyCode !== INPUT_METHOD_KEY_CODE;
