/** The app's palette and shapes. */
export const STYLE = /* css */ `
:root {
  --canvas: #f5f5f5; --surface: #fff; --ink: #343434; --muted: #666; --line: #ebebeb;
  --brand: #0f5257; --brand-wash: #e2f0f0; --action: #ff9c6e;
  --positive: #047857; --positive-wash: #d1fae5; --danger: #991b1b; --danger-wash: #fee2e2;
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--canvas); color: var(--ink); font: 0.9375rem/1.5 Pretendard, system-ui, sans-serif; }
a { color: var(--brand); }
:focus-visible { outline: 3px solid var(--brand); outline-offset: 2px; }

header { display: flex; flex-wrap: wrap; align-items: center; gap: 0 24px; padding: 4px 24px; background: var(--brand); color: #fff; min-height: 56px; }
header :focus-visible { outline-color: #fff; }
header nav { display: flex; flex: 1 1 auto; flex-wrap: wrap; gap: 0 20px; }
header a, header button { min-height: 44px; padding: 11px 0; border-radius: 0; background: none; color: inherit; font-weight: 400; text-decoration: none; }
header a[aria-current] { box-shadow: inset 0 -3px var(--action); font-weight: 600; }

main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 68rem; margin: 0 auto; padding: 24px 16px; }
h1 { margin: 0; font-size: 1.5rem; overflow-wrap: anywhere; }
h2 { margin: 0; font-size: 1.0625rem; }
p, dl, dd { margin: 0; overflow-wrap: anywhere; }
.card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding: 20px; border-radius: 16px; background: var(--surface); box-shadow: 0 1px 3px #0000000d; }
form.card { max-width: 36rem; }
.muted, dt, th { color: var(--muted); font-size: 0.8125rem; font-weight: 400; }
.done, .problem { padding: 12px 16px; border-radius: 12px; }
.done { background: var(--positive-wash); color: var(--positive); }
.problem { background: var(--danger-wash); color: var(--danger); }
dl { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr)); gap: 16px; }
dd { font-weight: 600; }
code { font-size: 0.8125rem; }

.scroller { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 11px 16px 11px 0; text-align: left; vertical-align: top; }
td { border-top: 1px solid var(--line); }
td a { display: inline-block; min-width: 44px; margin: -11px 0; padding: 11px 0; }
time { white-space: nowrap; }

.field { display: grid; gap: 4px; }
label { font-weight: 600; }
input, select { width: 100%; min-height: 44px; padding: 8px 12px; border: 1px solid var(--muted); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; }
[aria-invalid='true'] { border: 2px solid var(--danger); }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; }
button, .buttons a { min-height: 44px; padding: 11px 20px; border: 0; border-radius: 12px; background: var(--action); color: var(--ink); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
.buttons a { background: var(--brand-wash); color: var(--brand); }
button:hover, .buttons a:hover { filter: brightness(0.95); }
`;
