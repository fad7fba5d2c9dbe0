.shell,
.main {
  display: flex;
  flex-direction: column;
}

.shell {
  height: 100dvh;
}

.main {
  flex: 1;
  min-height: 0;
}

.content {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}

.header {
  display: flex;
  align-items: center;
  gap: 4px 12px;
  padding: 8px 12px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px;
  border-radius: var(--radius-control);
  color: var(--heading);
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  text-decoration: none;
}

.switcher {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
  max-width: 16.25rem;
  min-height: var(--target-size);
  padding-right: 12px;
  color: var(--heading);
  white-space: nowrap;
}

.switcher > strong {
  overflow: hidden;
  text-overflow: ellipsis;
}

button.switcher {
  padding-left: 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
}

.navigation {
  display: flex;
  gap: 2px;
}

.link {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: var(--target-size);
  padding: 0 14px;
  border-radius: var(--radius-control);
  color: var(--secondary);
  font-weight: 600;
  text-decoration: none;
}

.link:focus-visible {
  outline-offset: -3px;
}

:is(.link, button.switcher):where(:hover, :active) {
  background: var(--divider);
  color: var(--heading);
}

.link[aria-current='page'] {
  background: var(--brand-tint);
  color: var(--brand-text);
}

.account {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-left: auto;
}

.email {
  max-width: 13.75rem;
  overflow: hidden;
  color: var(--secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (max-width: 85em) {
  .wideOnly,
  .email {
    display: none;
  }
}

@media (max-width: 58.75em) {
  .header {
    flex-wrap: wrap;
  }

  .switcher {
    flex: 1;
    max-width: max-content;
  }

  .navigation {
    flex-wrap: wrap;
    order: 1;
    width: 100%;
  }
}

@media (max-width: 37.5em) {
  .navigation {
    gap: 0;
  }

  .link {
    flex: auto;
    justify-content: center;
    padding: 0 6px;
  }
}
