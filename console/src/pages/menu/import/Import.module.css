.mapper {
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
}

.mapper summary {
  min-height: var(--target-size);
  padding: 12px 16px;
  overflow: hidden;
  border-radius: var(--radius-control);
  color: var(--secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}

.mapper summary strong {
  margin-left: 4px;
  color: var(--heading);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
  gap: 16px;
  padding: 4px 16px 16px;
}
