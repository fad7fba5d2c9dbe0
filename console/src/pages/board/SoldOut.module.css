.filters,
.itemHeader {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 7.75rem;
  align-items: center;
  gap: 16px;
}

.results {
  height: min(480px, 60dvh);
  margin: 0 -24px -24px;
  padding: 0 24px 24px;
  overflow-y: auto;
}

.item {
  padding: 6px 0;
  border-top: 1px solid var(--divider);
}

.item h3 {
  font-weight: 600;
}
