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
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: var(--onPrimary);
  cursor: pointer;
}

.map-pin > svg,
.map-cluster > span {
  filter: drop-shadow(0 2px 2px rgb(40 10 20 / 35%));
}

.map-pin {
  translate: -50% -46px;
}

.map-pin > svg {
  transform-origin: 50% 46px;
}

.map-pin-body {
  fill: var(--primary);
  stroke: var(--surface);
  stroke-width: 2;
  stroke-linejoin: round;
}

.map-pin-glass {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-pin:hover > svg,
.map-cluster:hover > span {
  scale: 1.1;
}

.map-pin[aria-pressed="true"] > svg {
  color: var(--surface);
  scale: 1.3;
}

.map-pin[aria-pressed="true"] .map-pin-body {
  fill: var(--onSurface);
}

.map-cluster {
  translate: -50% -50%;
}

.map-cluster > span {
  min-width: 32px;
  border: 2px solid var(--surface);
  border-radius: 18px;
  background: var(--primary);
  box-shadow: 0 0 0 4px color-mix(in srgb, var(--primary) 24%, transparent);
  font:
    14px/32px DMSans_700Bold,
    sans-serif;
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

@media (prefers-reduced-motion: no-preference) {
  .map-pin > svg,
  .map-cluster > span {
    transition: scale 150ms ease-out;
  }
}
