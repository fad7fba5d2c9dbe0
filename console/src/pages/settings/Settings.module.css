.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(14.5rem, 22vw, 20rem);
  align-items: start;
  gap: 16px;
}

.layout > section {
  position: sticky;
  top: 16px;
}

/* Keeps a focused field clear of the save bar. */
.layout :is(input, select, button) {
  scroll-margin-bottom: 104px;
}

.saveBar {
  position: sticky;
  bottom: 16px;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 16px;
  padding: 12px 12px 12px 20px;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-floating);
}

.saveBar p {
  flex: 1 1 10rem;
  color: var(--heading);
  font-weight: 600;
}

.saveBar p[role='alert'] {
  color: var(--error-text);
}

.day {
  display: grid;
  grid-template-columns: 8.5rem minmax(0, 1fr) auto;
  align-items: start;
  gap: 8px;
  padding: 8px 0;
}

.day + .day {
  border-top: 1px solid var(--divider);
}

.periods {
  display: grid;
  gap: 8px;
}

.period,
.closed {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: var(--target-size);
  color: var(--secondary);
}

.period input {
  width: 8.25rem;
  padding-right: 6px;
  padding-left: 10px;
}

.period > button {
  margin: 0 -8px;
}

button.copyButton {
  padding: 0 8px;
  color: var(--brand-text);
  font-size: 0.75rem;
}

.menuLink {
  display: grid;
  place-items: center;
  min-height: var(--target-size);
  margin: -8px 0;
  font-weight: 600;
}

@media (max-width: 58.75em) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 40em) {
  .day {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 30em) {
  .saveBar p {
    flex-basis: 100%;
  }
}
