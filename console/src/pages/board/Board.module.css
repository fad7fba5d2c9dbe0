.page {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
}

.control {
  display: flex;
  align-items: center;
  border-radius: var(--radius-control);
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);
  color: var(--heading);
  font-weight: 600;
}

.control[data-active='true'] {
  background: var(--brand-tint);
  box-shadow: inset 0 0 0 1px var(--brand-border);
  color: var(--brand-text);
}

.control [role='switch'] {
  padding: 0 14px 0 10px;
}

.control output {
  min-width: 6rem;
  line-height: 1.2;
  text-align: center;
}

.control small {
  display: block;
  font-size: 0.75rem;
  font-weight: 500;
}

.handOver {
  display: flex;
  gap: 8px;
  margin-left: auto;
}

.handOver input {
  width: 11rem;
}

.handOver input:not(:placeholder-shown) {
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.columns {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / repeat(4, minmax(15rem, 1fr));
  min-height: 20rem;
  padding: 0 10px;
  overflow-x: auto;
}

.column {
  display: flex;
  flex-direction: column;
}

.column[data-column='new'] {
  --column-color: var(--brand-fill);
}

.column[data-column='scheduled'] {
  --column-color: var(--info-text);
}

.column[data-column='preparing'] {
  --column-color: var(--warning-text);
}

.column[data-column='ready'] {
  --column-color: var(--success-text);
}

.columnTitle {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  margin: 0 6px;
  border-bottom: 3px solid var(--column-color);
}

.columnTitle svg {
  color: var(--column-color);
}

.orderCount {
  min-width: 2em;
  margin-left: auto;
  padding: 3px 8px;
  border-radius: 20px;
  background: var(--column-color);
  color: var(--on-fill);
  font-size: 0.875rem;
  text-align: center;
}

.column[data-empty='true'] .orderCount {
  background: var(--border);
  color: var(--body);
}

.cards {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 12px 6px 16px;
  overflow-y: auto;
  scroll-padding: 12px 0 2.5rem;
  scrollbar-width: thin;
}

.emptyHint {
  padding: 28px 16px;
  border: 1px dashed var(--border);
  border-radius: var(--radius-card);
  color: var(--secondary);
  text-align: center;
}

.keyboardHint {
  display: none;
  padding: 4px 16px;
  border-top: 1px solid var(--border);
  background: var(--surface);
  color: var(--secondary);
  font-size: 0.75rem;
}

.columns:has(:focus-visible) + .keyboardHint {
  display: block;
}

.cameraPreview {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-card);
  background: var(--heading);
  object-fit: cover;
}

/* A tablet held upright shows the four columns as two rows. */
@media (min-width: 35em) and (max-width: 61.25em) and (orientation: portrait) {
  .columns {
    grid-template: repeat(2, minmax(0, 1fr)) / repeat(2, minmax(0, 1fr));
    row-gap: 8px;
  }
}

@media (max-width: 61.25em) {
  .handOver {
    margin-left: 0;
  }
}
