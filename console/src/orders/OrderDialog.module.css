.details {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 20.625rem;
  align-items: start;
  gap: 24px;
}

.sidebar {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--page);
}

.bill,
.timeline {
  display: grid;
  gap: 4px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.summaryRow {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  font-variant-numeric: tabular-nums;
}

.bill > :last-child {
  color: var(--heading);
  font-size: 1rem;
  font-weight: 800;
}

.timeline dd {
  color: var(--secondary);
}

.printButton,
.delayLabel {
  margin-right: auto;
}

.ticket {
  width: 72mm;
  max-width: 100%;
  color: black;
  page: ticket;
}

@page ticket {
  margin: 4mm;
}

.ticket > * + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px dashed black;
}

.ticketHeading {
  text-align: center;
}

.ticketCode {
  font-size: 2.5rem;
  font-weight: 800;
  letter-spacing: 0.05em;
}

@media (max-width: 45em) {
  .details {
    grid-template-columns: minmax(0, 1fr);
  }
}
