@font-face {
  font-family: Inter;
  src: url('/webFonts/Inter-Regular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('/webFonts/Inter-Bold.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1120px;
  margin: auto;
  padding: 24px 16px;
  background: #f8f9fa;
  color: #333;
  font: 14px/1.5 Inter, sans-serif;
}

header,
nav,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

h1 {
  flex: 1;
  color: #1a1a1a;
  font-size: 24px;
  white-space: nowrap;
}

h2 {
  color: #1a1a1a;
  font-size: 16px;
}

a,
button,
.value {
  color: #bc4b00;
  font-weight: 700;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  align-items: start;
  gap: 16px;
  margin-top: 20px;
}

.column {
  display: grid;
  gap: 16px;
}

section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
}

ul {
  padding: 0;
}

ul:empty::before {
  color: #666;
  content: attr(data-empty);
}

li {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 12px;
  padding: 8px 0;
  border-top: 1px solid #f0f0f0;
  overflow-wrap: anywhere;
}

li p {
  grid-column: 1 / -1;
  color: #666;
  white-space: pre-line;
}

#mail .value {
  font-size: 20px;
  letter-spacing: 2px;
  line-height: 1;
  user-select: all;
}

#logins strong {
  user-select: all;
}

#error {
  grid-column: 1 / -1;
  padding: 12px 16px;
  border-radius: 12px;
  background: #ffebee;
  color: #c62828;
}

.controls {
  align-items: end;
}

label {
  display: grid;
  gap: 4px;
}

label.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
}

input,
button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #e0e0e0;
  border-radius: 12px;
  font-family: inherit;
  font-size: inherit;
  accent-color: #c95000;
}

button {
  border-color: #ffd1b3;
  background: #fff0e6;
  cursor: pointer;
}

button:active {
  background: #ffd1b3;
}
