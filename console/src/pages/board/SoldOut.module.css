.filters,
.itemHeader {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 124px;
  align-items: center;
  gap: 16px;
}

.results {
  height: min(480px, 60dvh);
  margin: 0 -24px -24px;
  padding: 0 24px 24px;
  overflow-y: auto;
}

.item {
  padding: 6px 0;
  border-top: 1px solid var(--divider);
}

.item h3 {
  font-weight: 600;
}

.group {
  margin-bottom: 10px;
}

.group legend {
  margin-bottom: 4px;
  color: var(--secondary);
  font-size: 0.75rem;
}

.group .option {
  padding: 0 14px;
  border-radius: 22px;
  font-weight: 500;
}

.group .option[aria-pressed='true'] {
  border-color: var(--error-text);
  background: var(--error-tint);
  color: var(--error-text);
  text-decoration: line-through;
}
