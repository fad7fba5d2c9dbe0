.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 48px 24px;
  text-align: center;
}

.emptyIcon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
}

.emptyTitle {
  font-size: 1.125rem;
}

.emptyHint {
  max-width: 25rem;
  margin: 8px 0 20px;
  text-wrap: balance;
  color: var(--secondary);
}

.skeleton {
  display: grid;
  align-content: start;
  gap: 12px;
}

.skeleton div {
  height: 88px;
  border-radius: var(--radius-card);
  background: var(--divider);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
