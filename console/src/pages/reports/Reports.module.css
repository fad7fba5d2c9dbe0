.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
  gap: 12px;
}

.figure {
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
  color: var(--secondary);
}

.figure dt {
  font-weight: 600;
}

.figureValue {
  color: var(--heading);
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.figureHint {
  font-size: 0.75rem;
}

.chart {
  position: relative;
  display: flex;
  height: 15em;
  margin: 8px 1em 2em 5em;
  color: var(--secondary);
  font-size: 0.75rem;
  white-space: nowrap;
}

.tick {
  position: absolute;
  width: 100%;
  border-top: 1px solid var(--divider);
}

.tick span {
  position: absolute;
  right: calc(100% + 12px);
  translate: 0 -50%;
}

.day {
  position: relative;
  flex: 1;
}

.bar,
.dayLabel,
.tooltip {
  position: absolute;
  left: 50%;
  translate: -50%;
}

.bar {
  width: min(68%, 56px);
  border-radius: var(--radius-badge) var(--radius-badge) 0 0;
  background: var(--brand);
}

.bar[data-negative='true'] {
  border-radius: 0 0 var(--radius-badge) var(--radius-badge);
  background: var(--secondary);
}

.dayLabel {
  top: calc(100% + 8px);
}

.tooltip {
  bottom: calc(100% + 6px);
  display: none;
  padding: 8px 12px;
  border-radius: var(--radius-thumbnail);
  background: var(--heading);
  color: var(--on-fill);
  text-align: center;
  pointer-events: none;
}

.tooltip strong {
  font-size: 1rem;
}

.day:hover {
  z-index: 1;
}

.day:hover .tooltip {
  display: grid;
}

.rowLabel {
  white-space: nowrap;
}

@media (max-width: 45em) {
  .dayLabel[data-minor='true'] {
    display: none;
  }
}
