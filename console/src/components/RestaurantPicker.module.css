.label {
  display: grid;
  flex: 1;
  line-height: 1.3;
}

.label > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.label strong {
  color: var(--heading);
}

.label small {
  color: var(--secondary);
  font-size: 0.75rem;
}

/* A fixed height keeps the search field still while the results change. */
.results {
  height: min(420px, 55dvh);
  margin: 0 -12px;
  overflow-y: auto;
}

.option {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 10px 12px;
  border-radius: var(--radius-control);
  color: var(--secondary);
}

.option:is(:hover, :active, :focus-visible) {
  outline-offset: -3px;
  background: var(--brand-tint);
}
