.field {
  position: relative;
  min-width: 0;
}

.label {
  display: block;
  margin-bottom: 6px;
  color: var(--heading);
  font-weight: 600;
}

.control {
  display: block;
  width: 100%;
  min-height: var(--target-size);
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--heading);
  /* Safari on iPad zooms into a field whose text is smaller. */
  font-size: 1rem;
}

select.control {
  padding-right: 36px;
  background: linear-gradient(45deg, transparent 50%, currentColor 50%) right
      19px center / 5px 5px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 14px center /
      5px 5px no-repeat,
    var(--surface);
  text-overflow: ellipsis;
  appearance: none;
}

textarea.control {
  resize: vertical;
}

.control::placeholder {
  color: var(--secondary);
}

.control:focus-visible {
  outline: 2px solid var(--heading);
  outline-offset: -1px;
}

.control:disabled {
  border-color: var(--border);
  background: var(--page);
  color: var(--secondary);
}

.control[aria-invalid='true'] {
  border-color: var(--error-text);
  outline-color: var(--error-text);
}

.hint,
.error {
  margin-top: 6px;
  font-size: 0.75rem;
}

.hint {
  color: var(--secondary);
}

.error {
  color: var(--error-text);
  font-weight: 600;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--target-size);
  color: var(--heading);
  font-weight: 500;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
}

.search {
  position: relative;
  flex: 1;
  min-width: min(100%, 17.5rem);
  color: var(--secondary);
}

.search svg {
  position: absolute;
  top: 50%;
  left: 12px;
  translate: 0 -50%;
  pointer-events: none;
}

.search .control {
  padding-left: 40px;
  text-overflow: ellipsis;
}
