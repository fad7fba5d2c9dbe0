@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../../../assets/webFonts/Inter-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('../../../assets/webFonts/Inter-Medium.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../../../assets/webFonts/Inter-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('../../../assets/webFonts/Inter-Bold.woff2') format('woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url('../../../assets/webFonts/Inter-ExtraBold.woff2') format('woff2');
}

:root {
  --radius-badge: 6px;
  --radius-thumbnail: 8px;
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-sheet: 24px;
  --shadow-card: 0 2px 8px rgb(0 0 0 / 6%);
  --shadow-floating: 0 4px 20px rgb(0 0 0 / 18%);
  --target-size: 44px;
  --focus-outline: 3px solid var(--info-text);
  --control-border: color-mix(in srgb, var(--secondary) 70%, var(--surface));
  color-scheme: light;
  accent-color: var(--brand-fill);
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--body);
  font: 400 0.875rem / 1.45 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
  /* Controls draw their own pressed state. */
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
h3,
h4,
p,
ul,
ol,
dl,
dd,
figure,
fieldset,
legend {
  margin: 0;
  padding: 0;
}

h1,
h2,
h3,
h4 {
  color: var(--heading);
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.25;
}

strong {
  font-weight: 600;
}

ul,
ol {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  text-align: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

a {
  color: var(--brand-text);
}

:focus-visible {
  outline: var(--focus-outline);
  outline-offset: 2px;
}

.icon {
  flex: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
