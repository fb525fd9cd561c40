@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('/call/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('/call/fonts/Manrope-ExtraBold.ttf');
}

:root {
  --brand: #004ac6;
  --gradient: linear-gradient(90deg, #003a9b, #0866ce);
  --wash: linear-gradient(160deg, #ffffff, #eff4fe 45%, #dce8fb);
  --white: #ffffff;
  --heading: #0f172a;
  --secondary: #475569;
  --hairline: #e2e8f0;
  --danger: #dc2626;
  --stage: #0b0b0f;
  --tile: #15151a;
  --control: #4b5563;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: var(--wash);
  color: var(--secondary);
  font:
    500 0.9375rem/1.5 Manrope,
    system-ui,
    sans-serif;
  text-align: center;
}

.card {
  display: grid;
  gap: 16px;
  width: min(100%, 30rem);
  padding: 24px 20px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--white);
  box-shadow: 0 2px 8px rgb(15 23 42 / 4%);
}

.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  color: var(--brand);
  font-size: 1.125rem;
  font-weight: 800;
}

.brand img {
  width: 32px;
  height: 32px;
}

.words {
  display: grid;
  gap: 4px;
}

h1 {
  color: var(--heading);
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.3;
  outline: none;
}

button {
  border: 0;
  color: var(--white);
  font: inherit;
  font-weight: 800;
  cursor: pointer;
}

button:active {
  opacity: 0.85;
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

button:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}

.main {
  min-height: 52px;
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--gradient) var(--brand);
}

.level,
.note {
  font-size: 0.8125rem;
}

.level {
  display: flex;
  gap: 12px;
  align-items: center;
}

meter {
  flex: 1;
  height: 16px;
}

meter::-webkit-meter-bar {
  border: 0;
  background: var(--hairline);
}

meter::-webkit-meter-optimum-value {
  background: var(--gradient);
}

meter::-moz-meter-bar {
  background: var(--gradient);
}
