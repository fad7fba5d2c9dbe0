.footer {
  position: relative;
  text-align: center;
}

/* An observer's rootMargin does not reach into a nested scroll container. */
.sentinel {
  position: absolute;
  inset: -50vh 0 0;
  visibility: hidden;
}
