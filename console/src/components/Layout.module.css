.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}

.row {
  display: flex;
  flex-wrap: wrap;
}

.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  align-items: start;
  gap: 16px;
}

@media (max-width: 40em) {
  .columns {
    grid-auto-flow: row;
  }
}
