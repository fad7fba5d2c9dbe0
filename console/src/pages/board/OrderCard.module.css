.card {
  position: relative;
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 12px;
  border: 2px solid transparent;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
  /* Cards outside the viewport skip layout and paint. */
  content-visibility: auto;
  contain-intrinsic-height: auto 200px;
}

.card[data-column='new'] {
  border-color: var(--brand);
}

.card:has(.pickupCode:active) {
  background: var(--page);
}

.card > ul {
  padding-top: 10px;
  border-top: 1px solid var(--divider);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 4px;
  margin-bottom: 2px;
}

.pickupCode {
  min-height: var(--target-size);
  margin: calc((1lh - var(--target-size)) / 2) 0;
  outline: none;
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: 0.03em;
}

/* The whole card opens the details. */
.pickupCode::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: calc(var(--radius-card) - 2px);
}

.pickupCode:focus-visible::after {
  outline: var(--focus-outline);
  outline-offset: -3px;
}

.countdown {
  font-size: 0.875rem;
  font-weight: 700;
}

.customerName {
  overflow: hidden;
  font-weight: 500;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.dueTime {
  color: var(--secondary);
}

.dueTime[data-scheduled='true'] {
  color: var(--heading);
  font-weight: 600;
}

.actions {
  position: relative;
  display: flex;
  gap: 8px;
  margin-top: 2px;
}

.actions:empty {
  display: none;
}

.actions > button {
  min-width: 4.5rem;
  padding: 0 8px;
}

.actions > :last-child {
  flex: 1;
}
