.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target-size);
  min-height: var(--target-size);
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  font-weight: 600;
  white-space: nowrap;
  transition: filter 150ms, background-color 150ms;
}

:where(.button) {
  flex: none;
}

.button:hover {
  filter: brightness(0.98);
}

.button:active {
  filter: brightness(0.88);
}

.button:disabled {
  opacity: 0.45;
  filter: none;
  cursor: not-allowed;
}

.primary {
  background: var(--brand-fill);
  color: var(--on-fill);
}

.secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--heading);
}

.tinted {
  border-color: var(--brand-border);
  background: var(--brand-tint);
  color: var(--brand-text);
}

.ghost {
  color: var(--body);
}

.ghost:hover {
  background: var(--divider);
}

.danger {
  background: var(--error-text);
  color: var(--on-fill);
}

.iconOnly {
  padding: 0;
}

.spinner {
  flex: none;
  width: 16px;
  height: 16px;
  margin: 2px;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 360deg;
  }
}
