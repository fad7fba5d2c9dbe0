.viewport {
  position: fixed;
  inset: auto 16px 24px;
  z-index: 10;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 35rem;
  padding: 14px 20px 14px 16px;
  border-radius: var(--radius-card);
  background: var(--heading);
  box-shadow: var(--shadow-floating);
  color: var(--on-fill);
  font-weight: 600;
  animation: slide-in 200ms ease-out;
}

.toast[data-tone='error'] {
  background: var(--error-text);
}

@keyframes slide-in {
  from {
    translate: 0 16px;
  }
}

@media print {
  .viewport {
    display: none;
  }
}
