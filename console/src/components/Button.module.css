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
}

:where(.button) {
  flex: none;
}

.button:hover {
  background-image: linear-gradient(rgb(0 0 0 / 2%) 0 0);
}

.button:active {
  background-image: linear-gradient(rgb(0 0 0 / 12%) 0 0);
}

.button:disabled {
  opacity: 0.45;
  background-image: none;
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
  background-color: var(--divider);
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
