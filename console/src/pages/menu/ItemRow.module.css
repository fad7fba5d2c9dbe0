.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 8px 10px 16px;
  border-top: 1px solid var(--divider);
}

.thumbnail {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  background: var(--divider);
  color: var(--secondary);
}

.thumbnail img {
  width: inherit;
  height: inherit;
  object-fit: cover;
}

.row[data-sold-out='true'] img {
  filter: grayscale(1);
}

.summary {
  flex: 1 1 11.25rem;
  min-width: 0;
}

.summary p {
  margin-top: 2px;
  overflow: hidden;
  color: var(--secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.summary strong {
  margin-right: 4px;
  color: var(--body);
}

.title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
}

.title h3 {
  min-width: 0;
  font-weight: 600;
}

.controls {
  display: flex;
  flex-wrap: wrap;
}

.controls > [role='switch'] {
  min-width: 8.5em;
  margin: 0 8px 0 4px;
}

.groups {
  display: grid;
  flex-basis: 100%;
  gap: 8px;
  min-width: 0;
  margin: 0 8px 4px 68px;
  padding: 12px 16px 8px;
  border-radius: var(--radius-control);
  background: var(--page);
}
