:root {
  --accent: #ff8a3c;
  --accent-text: #b84a00;
  --tint: #fff3eb;
  --tint-line: #ffe0cc;
  --text: #1f1f1f;
  --quiet: #666666;
  --panel: #fafafa;
  --fill: #f5f5f5;
  --line: #ededed;
  --outline: #e0e0e0;
  --red: #c62828;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--panel);
  color: var(--text);
  font:
    16px/1.5 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
.band {
  padding: 28px 20px 72px;
  border-radius: 0 0 32px 32px;
  background: var(--accent);
}
.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin: 0;
  font-size: 24px;
  font-weight: 700;
}
.band + main {
  max-width: 480px;
  margin: -48px auto 40px;
  padding: 0 20px;
}
.card {
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: white;
  box-shadow: 0 4px 16px rgb(0 0 0 / 6%);
}
h1 {
  margin: 0 0 8px;
  font-size: 24px;
  line-height: 1.25;
}
.quiet {
  margin: 0;
  color: var(--quiet);
}
label {
  display: block;
  margin: 16px 0 4px;
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: inherit;
  font: inherit;
}
input[readonly] {
  background: var(--fill);
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}
.hint {
  margin: 4px 0 0;
  color: var(--quiet);
  font-size: 14px;
}
.error {
  color: var(--red);
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 24px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
