.switch {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target-size);
  border-radius: var(--radius-control);
  color: var(--heading);
  font-weight: 600;
  white-space: nowrap;
}

.switch:active {
  opacity: 0.7;
}

.switch:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

.track {
  flex: none;
  width: 44px;
  height: 26px;
  padding: 3px;
  border-radius: 13px;
  background: var(--control-border);
  transition: background-color 150ms;
}

.track::before {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--surface);
  transition: translate 150ms;
}

.switch[aria-checked='true'] .track {
  background: var(--success-text);
}

.switch[aria-checked='true'] .track::before {
  translate: 18px;
}
