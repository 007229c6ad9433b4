/**
 * Words for every one of a feature's refusal codes or field reasons. `<code>_until`, if there is
 * one, is used when the refusal says how long to wait.
 */
export type WordsFor<Code extends string> = Record<Code | `${Code}_${string}`, string>;

interface Texts {
  refusals: Record<string, string>;
  reasons: Record<string, string>;
}

/** `A & B`, from `A | B`. */
type AllOf<Union> = (Union extends unknown ? (one: Union) => void : never) extends (
  all: infer All
) => void
  ? All
  : never;

/** One language's texts. Refusals and reasons are pooled, as any screen may meet any of them. */
export function gatherTexts<Shared extends Texts, Features extends Record<string, Texts>>(
  shared: Shared,
  features: Features
) {
  const pool = <Part extends keyof Texts>(
    part: Part
  ): AllOf<(Shared | Features[keyof Features])[Part]> =>
    Object.assign({}, ...[shared, ...Object.values(features)].map((texts) => texts[part]));
  return { ...shared, ...features, refusals: pool('refusals'), reasons: pool('reasons') };
}
