.browser {
  display: grid;
  grid-template-columns: 13rem minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}

.sidebar {
  position: sticky;
  top: 16px;
}

.filters {
  max-height: calc(100dvh - 260px);
  margin-top: 12px;
  overflow-y: auto;
}

.filter {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
  min-height: var(--target-size);
  padding: 4px 12px;
  border-radius: var(--radius-control);
  outline-offset: -3px;
  font-weight: 600;
}

.filter span {
  min-width: 0;
}

.filter small {
  color: var(--secondary);
  font-size: 0.75rem;
}

.filter:hover,
.filter:active {
  background: var(--divider);
}

.filter[aria-pressed='true'] {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.section {
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.sectionHeader {
  display: flex;
  align-items: center;
  min-height: 60px;
  padding: 8px 8px 8px 16px;
}

.sectionTitle {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
  min-width: 0;
  color: var(--secondary);
}

.sectionTitle h2 {
  min-width: 0;
  font-size: 1.125rem;
}

.moveButtons {
  display: flex;
}

.moveButtons > button {
  color: var(--secondary);
}

.moveButtons > [aria-disabled='true'] {
  opacity: 0.3;
  cursor: not-allowed;
}

button.deleteButton {
  margin: 0 auto 0 -12px;
  padding: 0 12px;
  color: var(--error-text);
}

@media (max-width: 50em) {
  .browser {
    grid-template-columns: minmax(0, 1fr);
  }

  .sidebar {
    position: static;
  }

  .filters {
    display: flex;
  }

  .filter {
    flex: none;
    width: auto;
  }
}

@media (max-width: 28em) {
  button.deleteButton {
    justify-content: flex-start;
    width: 100%;
  }
}
