.panel,
.panel-button,
.call-banner {
  color: var(--onSurface);
  font:
    14px/20px DMSans_500Medium,
    sans-serif;
}

.panel :is(h1, h2, p) {
  margin: 0;
}

.panel h1 {
  color: var(--primary);
  font:
    28px/36px Fraunces_600SemiBold,
    serif;
}

.panel h2 {
  font:
    17px/24px Fraunces_600SemiBold,
    serif;
}

.panel p,
.panel-entry :is(small, a) {
  display: block;
  color: var(--onSurfaceVariant);
  font-size: 13px;
  white-space: pre-line;
}

.panel [role="alert"] {
  margin-bottom: 12px;
  color: var(--error);
}

.panel :where(button, select, input, summary) {
  color: inherit;
  font: inherit;
  text-transform: inherit;
  cursor: pointer;
}

.panel > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 12px 0 20px;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(310px, 100%), 1fr));
  gap: 0 12px;
}

.panel section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--outlineVariant);
  border-radius: 16px;
  background: var(--surface);
}

button.panel-button {
  padding: 9px 16px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: none;
  color: var(--primary);
  cursor: pointer;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}

.panel-row > :is(select, div) {
  box-sizing: border-box;
  width: 62%;
}

.panel-permission {
  text-transform: capitalize;
}

.panel select {
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--outlineVariant);
  border-radius: 10px;
  background: var(--background);
}

.panel [role="switch"] {
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 9.5px, transparent 10px) left / 26px no-repeat
    var(--outline);
  transition: background 150ms;
}

.panel [role="switch"]:checked {
  background-color: var(--primary);
  background-position: right;
}

.panel-segments {
  display: flex;
  padding: 3px;
  border-radius: 11px;
  background: var(--surfaceVariant);
}

.panel-segments > button {
  flex: auto;
  height: 32px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: none;
  font-size: 13px;
}

.panel-entry {
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--background);
  text-align: left;
  overflow-wrap: anywhere;
}

button:is(.panel-entry, .panel-button):hover,
.panel-segments > button:hover {
  background: var(--primaryContainer);
}

.panel-segments > button[aria-pressed="true"] {
  background: var(--primary);
  color: var(--onPrimary);
}

.panel-entry > output {
  display: block;
  color: var(--primary);
  font:
    30px/40px DMSans_700Bold,
    sans-serif;
  letter-spacing: 5px;
  user-select: all;
}

.call-banner {
  position: fixed;
  inset: 64px 12px auto;
  pointer-events: none;
}

.call-banner > .panel-entry {
  border-radius: 16px;
  background: var(--surfaceVariant);
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
}

.call-banner a {
  pointer-events: auto;
}
