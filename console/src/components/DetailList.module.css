.list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(12.5rem, 1fr));
  gap: 12px 24px;
}

.list dt {
  color: var(--secondary);
  font-size: 0.75rem;
}

.list dd {
  color: var(--heading);
  font-weight: 500;
  overflow-wrap: anywhere;
}
