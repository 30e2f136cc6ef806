@font-face { font-family: 'DM Sans'; font-weight: 700; font-display: swap; src: url('DMSans-Bold.ttf'); }
@font-face { font-family: 'Poppins'; font-weight: 400; font-display: swap; src: url('Poppins-Regular.ttf'); }

:root {
  --page: #fbfcfd; --card: #f0f3f7; --raised: #ffffff; --border: #e0e5eb;
  --text: #0d0d0d; --secondary: #454545; --muted: #606060;
  --brand: #5b4ccc; --brand-fill: #e4e2fa;
  --success: #0e7a41; --success-fill: #dff5e6;
  --warning: #8f5600; --warning-fill: #fff0cf;
  --danger: #b93232;
  --title-font: 'DM Sans', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000000; --card: #1a1a1a; --raised: #252525; --border: #2f2f2f;
    --text: #ffffff; --secondary: #bbbbbb; --muted: #9a9a9a;
    --brand: #a79bfc; --brand-fill: #282446;
    --success: #4cd08a; --success-fill: #122e25;
    --warning: #ffc366; --warning-fill: #33240a;
    --danger: #ff8f8f;
  }
}

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }

body {
  max-width: 70rem; margin: 0 auto; padding: 1rem 1rem 3rem;
  background: var(--page); color: var(--text);
  font: 0.875rem/1.55 'Poppins', system-ui, sans-serif; overflow-wrap: anywhere;
}
h1 { font: 700 1.625rem/1.2 var(--title-font); }
h1 span { color: var(--brand); white-space: nowrap; }
h2 { font: 700 1.0625rem/1.3 var(--title-font); }
dt, .muted { color: var(--muted); }
dt { font-size: 0.78rem; }
blockquote, .description { white-space: pre-line; }

.top, .brand, .pages { display: flex; align-items: center; justify-content: space-between; gap: 0.5rem; }
.top { flex-wrap: wrap; margin-bottom: 1.5rem; }
.brand { justify-content: flex-start; font: 700 1.125rem var(--title-font); }
.notice { max-width: 28rem; margin: 15vh auto 0; }
.notice, .overview, .answer, .details, .card, form { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 0.75rem; }
.timesheet { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; }
.overview h1 { margin-top: -0.625rem; }
.answer, #lines { scroll-margin-top: 1rem; }
.details h2 { margin-top: 0.75rem; }

.card { padding: 1rem; border-radius: 1rem; background: var(--card); }
.card > p, form > p { color: var(--secondary); }
.card.success { background: var(--success-fill); }
.card.success h2 { color: var(--success); }
.card.warning { background: var(--warning-fill); }
.card.warning h2 { color: var(--warning); }
.card .signer { color: var(--text); font: 700 1.375rem/1.2 var(--title-font); }
blockquote { padding-left: 0.75rem; border-left: 3px solid var(--warning); }

.totals { display: flex; flex-wrap: wrap; gap: 0.5rem clamp(1rem, 100vw - 19rem, 2.5rem); padding: 1rem; border-radius: 1rem; background: var(--brand-fill); }
.totals dt { color: var(--secondary); }
.totals dd { color: var(--brand); font: 700 1.375rem/1.3 var(--title-font); }
.facts { grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr)); }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.625rem 0; border-top: 1px solid var(--border); font-weight: 400; text-align: left; vertical-align: top; }
thead th { padding-top: 0; border-top: 0; color: var(--muted); font-size: 0.78rem; }
tfoot th, tfoot td { padding-bottom: 0; font: 700 0.9375rem/1.5 var(--title-font); }
.day th { padding: 1rem 0 0.125rem; color: var(--brand); font: 700 0.9375rem var(--title-font); }
.day + tr > * { border-top: 0; }
.number { width: 1%; padding-left: 0.875rem; text-align: right; white-space: nowrap; }
.description, .inline-rate { display: block; color: var(--muted); font-size: 0.78rem; }
.rate { display: none; }

label { margin-bottom: -0.375rem; }
input, textarea {
  width: 100%; min-height: 3.25rem; padding: 0.8125rem 1rem; border: 1px solid var(--muted); border-radius: 1rem;
  background: var(--raised); color: inherit; font: inherit; font-size: 1rem; resize: vertical;
}
[aria-invalid] { border-color: var(--danger); }
form .error { color: var(--danger); }
summary { padding: 0.75rem 0; color: var(--brand); cursor: pointer; }

.button {
  display: flex; align-items: center; justify-content: center; min-height: 3.25rem; padding: 0.5rem 1rem;
  border: 0; border-radius: 1rem; background: linear-gradient(to right, #5b4ccc, #6347c2, #8056d1);
  color: #ffffff; font: 700 1rem var(--title-font); text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.8; }
.button.outline { border: 1px solid var(--border); background: none; color: var(--brand); }
.button.danger { border: 1px solid var(--danger); background: none; color: var(--danger); }
.button.small { min-height: 2.75rem; font-size: 0.875rem; }

@media (min-width: 36rem) {
  .number { padding-left: 2rem; }
  .rate { display: table-cell; }
  .inline-rate { display: none; }
}

@media (min-width: 56rem) {
  body { padding: 1.5rem 2rem 4rem; }
  h1 { font-size: 2rem; }
  .timesheet { grid-template-columns: minmax(0, 1fr) 21rem; gap: 0.75rem 2rem; }
  .card, .totals { padding: 1.25rem; }
  .answer { position: sticky; top: 1.5rem; grid-area: 1 / 2 / 3; align-self: start; }
  .jump { display: none; }
}
