.map,
.map > canvas,
.map > div {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  isolation: isolate;
}

/* These two rules replace leaflet.css, whose image URLs Metro cannot bundle. */
.leaflet-container {
  overflow: hidden;
  outline-offset: -2px;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.leaflet-pane,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}

/* Without this, a drag that starts on a marker ends with a click on it. */
.leaflet-dragging .leaflet-marker-icon {
  pointer-events: none;
}

.map-credit {
  position: absolute;
  right: 6px;
  bottom: 3px;
  color: var(--onSurfaceVariant);
  font:
    9px DMSans_500Medium,
    sans-serif;
  pointer-events: none;
}

.map-pin,
.map-cluster {
  position: absolute;
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  padding: 0;
  border: 2px solid;
  border-radius: 50%;
  background: var(--primary);
  box-shadow: 0 1px 3px rgb(40 10 20 / 35%);
  color: var(--onPrimary);
  font:
    12px DMSans_700Bold,
    sans-serif;
  translate: -50% -50%;
  cursor: pointer;
}

.map [data-closed="true"] {
  background: var(--surface);
  color: var(--onSurfaceVariant);
}

.map [aria-pressed="true"] {
  background: var(--onSurface);
  color: var(--surface);
}

/* The square corner points at the position. */
.map-pin[aria-pressed="true"] {
  width: 36px;
  height: 36px;
  border-bottom-right-radius: 0;
  translate: -50% -43px;
  rotate: 45deg;
}

.map-pin > svg {
  width: 80%;
}

.map-pin[aria-pressed="true"] > svg {
  rotate: -45deg;
}

.map-pin-glass {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-user-position {
  position: absolute;
  width: 12px;
  height: 12px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #2b74d9;
  box-shadow:
    0 1px 3px rgb(0 0 0 / 35%),
    0 0 0 9px rgb(43 116 217 / 18%);
  translate: -50% -50%;
}
