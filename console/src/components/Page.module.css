.page,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.page {
  max-width: 75rem;
  margin: 0 auto;
  padding: 24px 24px 48px;
}

.card {
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.heading {
  flex: 1 1 15rem;
  min-width: 0;
}

.heading h1 {
  font-size: 1.5rem;
  letter-spacing: -0.02em;
}

.heading h2 {
  font-size: 1.125rem;
}

.heading p {
  margin-top: 4px;
  color: var(--secondary);
}
