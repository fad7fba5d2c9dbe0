@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('../assets/webFonts/Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-display: swap;
  font-weight: 600 700;
  src: url('../assets/webFonts/Inter-SemiBold.woff2');
}

[hidden],
[role='alert']:empty,
#wallet-button:empty {
  display: none !important;
}

body {
  max-width: 440px;
  margin: 0 auto;
  padding: 16px;
  background: var(--page);
  color: var(--body);
  font: 0.875rem/1.45 Inter, system-ui, sans-serif;
}

h1,
p {
  margin: 0;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
  color: var(--heading);
  font-size: 1.125rem;
  font-weight: 700;
}

.brand {
  flex: 1;
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 16px 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
}

h1 {
  outline: none;
  color: var(--heading);
  font-size: 1.25rem;
}

#message {
  margin: -8px 0 4px;
  color: var(--secondary);
}

[role='alert'] {
  color: var(--errorText);
}

#error {
  padding: 12px;
  border-radius: 12px;
  background: var(--errorTint);
}

form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
}

.full-width {
  grid-column: 1 / -1;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

fieldset p {
  margin-top: 4px;
}

legend {
  padding: 0 0 4px;
  color: var(--heading);
  font-weight: 600;
}

.primary,
#return {
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  font: 600 1rem Inter, system-ui, sans-serif;
  cursor: pointer;
}

.primary {
  background: var(--brandFill);
  color: var(--onFill);
}

.primary:disabled {
  background: var(--divider);
  color: var(--secondary);
}

#return:not(.primary) {
  background: none;
  color: var(--brandText);
}

button:active {
  opacity: 0.7;
}

#wallet-button {
  display: grid;
  min-height: 52px;
  --apple-pay-button-width: 100%;
  --apple-pay-button-height: 52px;
  --apple-pay-button-border-radius: 12px;
}

footer {
  padding: 16px 24px;
  color: var(--secondary);
  font-size: 0.75rem;
  text-align: center;
}
