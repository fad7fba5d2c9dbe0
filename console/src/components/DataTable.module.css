.container {
  position: relative;
  overflow-x: auto;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.table {
  width: 100%;
  min-width: 42.5rem;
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
