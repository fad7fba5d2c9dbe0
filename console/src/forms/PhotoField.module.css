.frame {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  margin-bottom: 8px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--divider);
  color: var(--secondary);
  font-size: 0.75rem;
}

.frame img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
