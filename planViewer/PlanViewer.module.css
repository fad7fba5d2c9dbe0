.viewer,
.surface,
.canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
}

.surface[tabindex] {
  cursor: grab;
  touch-action: none;
  outline-offset: -3px;
}

.surface[data-selects-point='true'] {
  cursor: crosshair;
}

/* Marks the point that Enter selects. */
.surface[data-selects-point='true']:focus-visible::after {
  content: '';
  position: absolute;
  inset: calc(50% - 8px);
  border: 3px solid;
  border-radius: 50%;
}

.route {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.viewer button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  cursor: pointer;
}

.viewer button:active {
  background: rgb(0 0 0 / 12%);
}

.pinButton {
  position: absolute;
  translate: -22px -40px;
}

.zoomButtons {
  position: absolute;
  bottom: 12px;
  left: 12px;
  border-radius: 22px;
  background: white;
  box-shadow: 0 2px 8px rgb(0 0 0 / 14%);
}

.zoomButtons svg {
  width: 16px;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}
