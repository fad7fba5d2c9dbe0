.dialog {
  max-width: calc(100vw - 32px);
  max-height: calc(100dvh - 48px);
  padding: 0;
  border: 0;
  border-radius: var(--radius-sheet);
  outline: none;
  background: var(--surface);
  box-shadow: var(--shadow-floating);
  color: inherit;
}

.dialog[open] {
  display: flex;
  flex-direction: column;
}

.dialog::backdrop {
  background: var(--scrim);
}

.small {
  width: 28.75rem;
}

.medium {
  width: 38.75rem;
}

.large {
  width: 55rem;
}

.header {
  display: flex;
  align-items: flex-start;
  gap: 16px;
  padding: 14px 14px 12px 24px;
}

.heading {
  flex: 1;
  min-width: 0;
  padding-top: 10px;
}

.heading h2 {
  font-size: 1.25rem;
}

.heading p {
  margin-top: 4px;
  color: var(--secondary);
}

.body {
  position: relative;
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 4px 24px 24px;
  overflow-y: auto;
  /* Keeps a focused field's label and error in view. */
  scroll-padding: 2rem 0;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding: 16px 24px;
}

.body + .footer {
  border-top: 1px solid var(--divider);
}

.footerNotice {
  width: 100%;
}
