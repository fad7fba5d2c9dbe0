.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 16px;
}

.text {
  flex: 1;
  min-width: 0;
  padding: 10px 0;
  font-weight: 500;
}

.text strong {
  margin-right: 8px;
  font-size: 1rem;
  font-weight: 700;
}

.disconnected {
  background: var(--error-text);
  color: var(--on-fill);
}

/* A frame around the whole screen, visible from across the kitchen. */
.disconnected::after {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 5;
  border: 6px solid var(--error-text);
  pointer-events: none;
}

.muted {
  background: var(--warning);
  color: var(--heading);
}

.newOrder {
  background: var(--brand-fill);
  color: var(--on-fill);
}

.paused {
  background: var(--heading);
  color: var(--on-fill);
}

:is(.newOrder, .paused) :focus-visible {
  outline-color: var(--on-fill);
  outline-offset: 1px;
}

.error {
  border-bottom: 1px solid var(--surface);
  background: var(--error-tint);
  color: var(--error-text);
}

.info {
  border-bottom: 1px solid var(--surface);
  background: var(--info-tint);
  color: var(--info-text);
}
