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
  background-color: var(--error-tint);
  color: var(--error-text);
  text-decoration: line-through;
}
