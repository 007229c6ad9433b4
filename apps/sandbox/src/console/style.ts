/** In the app's colours and shapes. */
export const STYLE = /* css */ `
:root {
  --canvas: #f5f5f5; --surface: #fff; --inset: #f6f8f8; --line: #ebebeb; --edge: #8a9395;
  --ink: #343434; --muted: #666; --brand: #0f5257; --brand-wash: #e2f0f0; --action: #ff9c6e;
  --accent: #a2400f; --accent-wash: #fdeae0; --positive: #047857; --positive-wash: #d1fae5;
  --caution: #92400e; --caution-wash: #fef3c7; --danger: #991b1b; --danger-wash: #fee2e2;
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  background: var(--canvas); color: var(--ink); overflow-wrap: anywhere; word-break: keep-all;
  font: 1rem/1.5 Pretendard, system-ui, sans-serif; font-variant-numeric: tabular-nums;
}
ol, ul, fieldset, legend { padding: 0; border: 0; list-style: none; }
a { color: var(--brand); }
:focus-visible, .choice:has(:focus-visible) { outline: 3px solid var(--accent); outline-offset: 2px; }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { font-size: 1.25rem; }
h3, legend { font-size: 1rem; font-weight: 600; }
.caption { color: var(--muted); font-size: 0.875rem; }
.copy { user-select: all; }

.frame { max-width: 72rem; margin: 0 auto; padding: 1.5rem 1rem; display: grid; gap: 1rem; }
header { background: var(--brand); color: var(--surface); }
header :focus-visible { outline-color: var(--surface); }
.steps { display: grid; gap: 0.75rem; grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr)); }
.steps li { padding: 1rem; border-radius: 1rem; background: #1f6166; font-size: 0.875rem; }
.steps b { display: block; font-size: 1rem; }
.steps p[lang] { margin-top: 0.25rem; color: var(--brand-wash); }
main.frame { grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr)); align-items: start; }
.stack, section { display: grid; gap: 1rem; }
section { padding: 1.5rem; border-radius: 1rem; background: var(--surface); box-shadow: 0 1px 3px #0000000f; }

.row { display: flex; flex-wrap: wrap; gap: 0.5rem; align-items: center; }
.apart { justify-content: space-between; }
.rows > li { padding: 0.75rem 0; border-top: 1px solid var(--line); }
.scroll { max-height: 26rem; overflow-y: auto; }
.empty { padding: 1.5rem; border-radius: 0.75rem; background: var(--inset); color: var(--muted); text-align: center; }
.bubble { margin-top: 0.25rem; padding: 0.75rem; border-radius: 0.25rem 1rem 1rem; background: var(--inset); white-space: pre-wrap; }
.figure { color: var(--brand); font-size: 2.25rem; font-weight: 700; line-height: 1.2; }
.code { padding: 1rem; border-radius: 0.75rem; background: var(--brand-wash); }
.qr { width: 14rem; max-width: 100%; }
.chip { padding: 0.125rem 0.5rem; border-radius: 1rem; font-size: 0.75rem; font-weight: 600; }
.banner { padding: 0.75rem 1rem; border-radius: 0.75rem; }
.plain { background: var(--brand-wash); color: var(--brand); }
.positive { background: var(--positive-wash); color: var(--positive); }
.caution { background: var(--caution-wash); color: var(--caution); }
.danger { background: var(--danger-wash); color: var(--danger); }
[role='status']:empty { margin-top: -1rem; }

.fields { display: grid; gap: 0.75rem; grid-template-columns: repeat(auto-fit, minmax(min(12rem, 100%), 1fr)); }
.field { display: grid; gap: 0.25rem; font-size: 0.875rem; font-weight: 600; }
.field > *, button, .button, .choice {
  min-height: 2.75rem; padding: 0.5rem 0.875rem; border: 1px solid var(--edge); border-radius: 0.75rem;
  background: var(--surface); color: var(--ink); font: inherit;
}
.field > * { width: 100%; font-size: 1rem; font-weight: 400; }
button, .button, .choice { display: inline-grid; place-items: center; font-size: 0.875rem; font-weight: 600; text-decoration: none; cursor: pointer; }
:is(button, .button, .choice):is(:hover, :active) { filter: brightness(0.95); }
.main { padding-inline: 1.25rem; border-color: var(--action); background: var(--action); font-size: 1rem; }
.check { display: flex; gap: 0.5rem; align-items: center; min-height: 2.75rem; font-size: 0.875rem; }
.check input { flex: none; width: 1.25rem; height: 1.25rem; accent-color: var(--brand); }
.choice { position: relative; padding-inline: 0.625rem; min-width: 2.75rem; }
.choice input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
.choice:has(:checked) { border-color: var(--accent); background: var(--accent); color: var(--surface); text-decoration: underline; }
.choice:first-child:has(:checked) { border-color: var(--brand); background: var(--brand); }
`;
