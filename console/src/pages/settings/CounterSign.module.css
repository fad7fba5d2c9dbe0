/* Every length is relative to the frame's width, so the preview is the printed page at a smaller scale. */
.frame {
  width: 100%;
  max-width: 280px;
  margin: 0 auto;
  container-type: inline-size;
}

.sign {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 5cqw;
  background: var(--surface);
  font-size: 4cqw;
  line-height: 1.3;
  text-align: center;
  break-inside: avoid;
}

.banner {
  padding: 7cqw 10cqw;
  background: var(--brand-fill);
  color: var(--on-fill);
  font-size: 4.6cqw;
  font-weight: 500;
  text-wrap: balance;
}

.headline {
  font-size: 12cqw;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.name {
  padding: 6cqw 6cqw 0;
  color: var(--heading);
  font-size: 6.4cqw;
  font-weight: 800;
  line-height: 1.15;
}

.code {
  width: 58cqw;
  height: 58cqw;
  margin: 0 auto;
}

.pickup {
  padding: 0 6cqw;
  color: var(--secondary);
  font-size: 3.4cqw;
}

.pickup strong {
  display: block;
  color: var(--heading);
  font-size: 4.6cqw;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2cqw;
  padding: 5cqw;
  color: var(--heading);
  font-size: 5cqw;
  font-weight: 800;
}

.brand img {
  width: 8cqw;
}

@media print {
  .frame {
    max-width: 160mm;
    margin-top: 8mm;
  }
}
