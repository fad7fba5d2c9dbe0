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
  max-width: 26.25rem;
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

.table time {
  white-space: nowrap;
}

.table td > a {
  display: inline-flex;
  align-items: center;
  min-height: var(--target-size);
  padding: 0 10px;
  border-radius: var(--radius-control);
  font-weight: 600;
  text-decoration: none;
}

.table td > a:is(:hover, :active) {
  background: var(--brand-tint);
}

/* Safari ignores position: relative on a row; a transform makes it the containing block everywhere. */
.table tr:has([data-row-action]) {
  transform: translate(0);
}

.table tr:has([data-row-action]):is(:hover, :active) {
  background: var(--page);
}

.table [data-row-action]::after {
  content: '';
  position: absolute;
  inset: 0;
}

@media (max-width: 58.75em) {
  .table th,
  .table td {
    padding: 8px 6px;
  }
}

/* Each row becomes a block of labeled values, so that none is out of view. */
@media (max-width: 45em) {
  .table,
  .table :is(tbody, tfoot) {
    display: block;
  }

  .table thead {
    display: none;
  }

  .table tr {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(8rem, 1fr));
    gap: 8px 12px;
    padding: 12px 16px;
  }

  .table tr + tr,
  .table tfoot tr {
    border-top: 1px solid var(--border);
  }

  .table tr > td[data-label] {
    max-width: none;
    height: auto;
    padding: 0;
    border: 0;
    text-align: left;
    white-space: normal;
  }

  .table td:first-child,
  .table td:nth-child(2):last-child,
  .table td:has(> a) {
    grid-column: 1 / -1;
  }

  .table td + td::before {
    content: attr(data-label);
    display: block;
    color: var(--secondary);
    font-size: 0.75rem;
  }

  /* An icon button goes in the top right corner. */
  .table td:has(> button[title]) {
    grid-area: 1 / -2;
    justify-self: end;
  }

  .table tr:has(button[title]) > td:first-child {
    grid-row: 1;
    margin-right: var(--target-size);
  }

  .table time {
    white-space: normal;
  }
}
