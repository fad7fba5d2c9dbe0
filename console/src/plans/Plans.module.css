.frame {
  position: relative;
  height: 440px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
}

.messages {
  margin: 0;
  padding-left: 18px;
  list-style: disc;
}

.caption {
  margin: 0;
  color: var(--secondary);
}
