.sidebar {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 16px;
  width: 256px;
  padding: 24px 12px 12px;
  overflow-y: auto;
  border-right: var(--hairline);
  background: var(--surface);
}

.brand {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 44px;
  padding: 0 4px;
  color: var(--primary);
  font: 22px Fraunces_600SemiBold;
  text-decoration: none;
}

.menu-button {
  display: none;
}

.navigation-menu {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

.navigation-menu > div + div {
  padding-top: 12px;
  border-top: var(--hairline);
}

.navigation-menu a {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  min-height: 44px;
  padding: 4px 12px;
  border-radius: 12px;
  color: var(--onSurfaceVariant);
  font-family: DMSans_500Medium;
  text-decoration: none;
}

.navigation-menu a:hover {
  background: var(--surfaceVariant);
}

.navigation-menu a[aria-current] {
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

.navigation-menu .account {
  display: flex;
  margin-top: auto;
}

.task-count {
  min-width: 22px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--primary);
  color: var(--onPrimary);
  font: 12px/22px DMSans_700Bold;
  text-align: center;
}

.venue-name {
  width: 100%;
  height: 44px;
  margin: 0 0 8px;
  padding: 0 12px;
  color: var(--onSurface);
  font: 17px/44px Fraunces_600SemiBold;
}

select.venue-name {
  padding: 0 8px;
  /* The arrow ignores padding. */
  border: solid transparent;
  border-width: 0 8px 0 0;
  box-shadow: 0 0 0 1px var(--outlineVariant);
  border-radius: 12px;
  background: var(--background);
  cursor: pointer;
}

@media (max-width: 839px) {
  .sidebar {
    flex-direction: row;
    justify-content: space-between;
    width: auto;
    padding: 4px;
    border-right: none;
    border-bottom: var(--hairline);
  }

  .sidebar .navigation-menu {
    display: none;
  }

  .menu-button {
    display: block;
  }
}
