.container {
  position: relative;
  overflow-x: auto;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  padding: 8px 12px;
  text-align: left;
}

.table tr > :first-child {
  padding-left: 20px;
}

.table tr > :last-child {
  padding-right: 20px;
}

.table th {
  height: 44px;
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.table td {
  max-width: 420px;
  height: 52px;
  border-top: 1px solid var(--divider);
}

.table [data-align='right'] {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.table td > button {
  vertical-align: middle;
}

.table td > button + button {
  margin-left: 8px;
}

.table strong {
  color: var(--heading);
}

.table small {
  display: block;
  color: var(--secondary);
  font-size: 0.75rem;
}

.table tfoot td {
  border-top-color: var(--border);
  color: var(--heading);
  font-weight: 700;
}
