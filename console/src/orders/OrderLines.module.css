.lines {
  display: grid;
  gap: 8px;
  overflow-wrap: anywhere;
}

.line {
  display: flex;
  align-items: baseline;
  gap: 8px;
}

.quantity {
  flex: none;
  min-width: 2em;
  padding: 1px 4px;
  border-radius: var(--radius-badge);
  background: var(--divider);
  color: var(--heading);
  font-weight: 700;
  text-align: center;
}

.quantity[data-multiple='true'] {
  background: var(--heading);
  color: var(--on-fill);
}

.item {
  flex: 1;
}

.name {
  color: var(--heading);
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
}

.option {
  color: var(--info-text);
  font-weight: 600;
}

.option::before {
  content: '› ';
}

.note {
  padding: 6px 10px;
  border: 1px solid var(--warning);
  border-radius: var(--radius-thumbnail);
  background: var(--warning-tint);
  color: var(--warning-text);
  font-weight: 600;
}

.item .note {
  margin-top: 4px;
}

.noteLabel {
  display: block;
  font-size: 0.75rem;
  font-weight: 500;
}

.price {
  flex: none;
  font-variant-numeric: tabular-nums;
}

/* Thermal printers have no gray. */
@media print {
  .lines :is(.quantity, .name, .option, .note) {
    border-color: black;
    background: none;
    color: black;
  }
}
