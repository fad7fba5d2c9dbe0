.neutral {
  background: var(--divider);
  color: var(--body);
}

.brand {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.success {
  background: var(--success-tint);
  color: var(--success-text);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning-text);
}

.error {
  background: var(--error-tint);
  color: var(--error-text);
}

.info {
  background: var(--info-tint);
  color: var(--info-text);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: var(--radius-badge);
  font-size: 0.75rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 12px;
  border-radius: var(--radius-control);
  font-weight: 500;
}

.noticeText {
  flex: 1;
  min-width: 0;
  padding: 8px 0;
}

.noticeTitle {
  display: block;
  font-weight: 700;
}
