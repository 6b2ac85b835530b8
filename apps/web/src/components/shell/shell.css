.layer {
  position: absolute;
  inset: 0;
  display: flex;
  background: var(--background);
  /* Paper's portal host passes pointer events only to its own kind of child. */
  pointer-events: auto;
}

.console > main,
.screen-frame > div {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.screen-frame {
  display: flex;
  flex: 1;
  min-height: 0;
  padding: 12px max(16px, (100% - 1120px) / 2) 0;
  background: var(--background);
}

.screen-frame > :not(.full-width) {
  max-width: 800px;
}

.drop-zone {
  outline: 2px dashed var(--primary);
  outline-offset: -24px;
  opacity: 0.96;
}

.drop-zone * {
  pointer-events: none;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  align-items: start;
  gap: 16px 32px;
}

.columns > div {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

@media (min-width: 840px) {
  /* The toast, which would cover the rows that are being edited. */
  [role="status"]:not(.layer *) {
    position: fixed;
    top: 12px;
    right: 24px;
    width: 440px;
  }
}

@media (max-width: 839px) {
  .console {
    flex-direction: column;
  }

  .screen-frame {
    justify-content: center;
    padding: 0;
  }
}
