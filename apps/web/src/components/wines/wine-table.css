.wine-table {
  flex: 1;
  padding: 0 16px;
  overflow-y: auto;
  scroll-padding: 56px 0 96px;
  container-type: inline-size;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 16px;
  margin-top: 4px;
}

.toolbar > * {
  max-width: 100%;
}

.toolbar > :first-child {
  flex: 1 1 280px;
}

.wine-table table {
  width: 100%;
  overflow: clip;
  border: var(--hairline);
  border-radius: 16px;
  border-spacing: 0;
  background: var(--surface);
  font-size: 14px;
}

.wine-table :is(th, td) {
  padding: 6px 12px 6px 0;
  font-weight: normal;
  text-align: left;
}

.wine-table thead {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--surfaceVariant);
  color: var(--onSurfaceVariant);
  font: 13px DMSans_500Medium;
  white-space: nowrap;
}

.wine-table thead th {
  padding-block: 0;
}

.wine-table tbody tr {
  box-shadow: inset 0 1px var(--outlineVariant);
}

.wine-table .inactive {
  background: var(--background);
  color: var(--onSurfaceVariant);
}

.wine-table tbody tr:has(:checked) {
  background: var(--primaryContainer);
}

.wine-table tr > :is(:first-child, td:last-child) {
  width: 0;
  padding: 0;
}

.wine-table tr > :first-child label {
  display: grid;
  padding: 13px;
  cursor: pointer;
}

.wine-table [type="checkbox"] {
  width: 18px;
  height: 18px;
  margin: 0;
}

.wine-table th a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  color: inherit;
  overflow-wrap: anywhere;
  text-decoration: none;
}

.wine-table th svg {
  flex: none;
}

.wine-table th b {
  font: 16px/20px Fraunces_600SemiBold;
}

.wine-table th a:hover b {
  color: var(--primary);
  text-decoration: underline;
}

.wine-table small {
  display: block;
  line-height: 18px;
}

.wine-table .style {
  width: 160px;
}

.wine-table .prices {
  width: 300px;
}

.prices > div {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.price {
  flex: 0 1 calc((100% - 12px) / 3);
}

.price:has([role="alert"]) {
  flex-basis: 100%;
}

.price label {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 5px 8px 3px;
  border: var(--hairline);
  border-radius: 12px;
  background: var(--surface);
  white-space: nowrap;
  cursor: text;
}

.price label small {
  font-size: 11px;
  line-height: 14px;
}

.price label:hover {
  border-color: var(--outline);
}

.price :is(label:focus-within, .edited) {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.price label.edited:has([aria-invalid="true"]) {
  outline-color: var(--error);
}

.price input {
  width: 100%;
  height: 22px;
  padding: 0;
  border: none;
  outline: none;
  background: none;
  color: inherit;
  font: 16px DMSans_700Bold;
}

.price [role="alert"] {
  color: var(--error);
}

.table-end {
  display: flex;
  justify-content: center;
  padding: 8px;
}

.selection-actions {
  position: sticky;
  bottom: 12px;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 8px 8px 8px 20px;
  border: var(--hairline);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(24 18 20 / 20%);
  font-family: DMSans_700Bold;
}

.selection-actions > span {
  flex: 1 1 auto;
}

@container (width < 900px) {
  .wine-table .style {
    display: none;
  }
}

@container (width < 680px) {
  .toolbar > small + * {
    flex: 1;
    max-width: none;
    margin: 0 -16px;
  }

  .wine-table tr {
    display: grid;
    grid-template-columns: 44px 1fr auto;
    grid-auto-flow: dense;
    align-items: center;
  }

  .wine-table tr > :is(:first-child, td:last-child) {
    width: auto;
  }

  .wine-table .prices {
    grid-column: 1 / -1;
    width: auto;
    padding: 0 12px 12px;
  }

  .wine-table :is(th.prices, th svg, .toolbar > small) {
    display: none;
  }
}
