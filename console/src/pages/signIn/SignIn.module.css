.page {
  display: flex;
  min-height: 100dvh;
  padding: 16px;
  background: var(--surface);
}

.banner {
  display: flex;
  flex: 0 0 44%;
  flex-direction: column;
  justify-content: space-between;
  padding: 40px;
  border-radius: var(--radius-sheet);
  background: radial-gradient(
      circle at 100% 0,
      var(--brand) 24%,
      transparent 24.1%
    ),
    radial-gradient(
      circle at 100% 0,
      color-mix(in srgb, var(--brand) 50%, transparent) 38%,
      transparent 38.1%
    ),
    var(--brand-fill);
  color: var(--on-fill);
}

.wordmark,
.tagline {
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.tagline {
  font-size: clamp(2rem, 3.8vw, 3.25rem);
  line-height: 1.08;
}

.summary {
  max-width: 23.75rem;
  margin-top: 16px;
  font-size: 1.125rem;
}

.panel {
  display: grid;
  gap: 12px;
  width: min(100%, 23.75rem);
  margin: auto;
}

.panel h1 {
  margin-top: 12px;
  font-size: 1.5rem;
  letter-spacing: -0.02em;
}

.codeForm input {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
}

@media (max-width: 50em) {
  .banner {
    display: none;
  }
}
