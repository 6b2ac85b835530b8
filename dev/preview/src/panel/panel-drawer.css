.panel-handle {
  position: fixed;
  top: 42%;
  right: 0;
  width: 13px;
  height: 52px;
  padding: 0;
  border: 0;
  border-radius: 7px 0 0 7px;
  background: var(--onSurfaceVariant);
  color: var(--surface);
  font:
    8px/13px DMSans_700Bold,
    sans-serif;
  letter-spacing: 1.5px;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.panel-drawer {
  box-sizing: border-box;
  width: 400px;
  max-width: 100%;
  height: 100%;
  max-height: none;
  margin: 0 0 0 auto;
  padding: 0 16px 16px;
  border: 0;
  background: var(--background);
}

.panel-drawer > form {
  position: sticky;
  top: 0;
  display: grid;
  padding: 12px 0;
  background: var(--background);
}
