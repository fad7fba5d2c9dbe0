.basics {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 15.25rem;
  gap: 16px 24px;
}

.checkboxes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.25rem, 1fr));
}

.hint {
  color: var(--secondary);
  font-size: 0.75rem;
}

.group {
  display: grid;
  gap: 16px;
  padding: 16px 8px 16px 16px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-card);
  background: var(--page);
}

.groupRule,
.option,
.optionHeader {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 13.25rem 8.25rem;
  align-items: start;
  gap: 12px;
}

.groupRule {
  grid-template-columns: minmax(0, 1fr) auto 6.25rem 6.25rem 8.25rem;
}

.optionHeader {
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

/* Level with the inputs beside them, which sit below a label. */
.unlabeledControls {
  display: flex;
  margin-top: calc(1lh + 6px);
}

.groupChoice {
  display: grid;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  color: var(--secondary);
}

.groupChoice strong {
  color: var(--heading);
}

.groupChoice:hover,
.groupChoice:active {
  border-color: var(--brand-border);
  background: var(--brand-tint);
}

@media (max-width: 45em) {
  .basics {
    grid-template-columns: minmax(0, 1fr);
  }

  .groupRule,
  .option,
  .optionHeader {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  :is(.groupRule, .option) > :last-child {
    grid-column: 1 / -1;
    justify-self: end;
    margin-top: -8px;
  }
}
