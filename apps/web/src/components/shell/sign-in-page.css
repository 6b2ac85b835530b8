.sign-in-page > * {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.sign-in-page h2 {
  margin: 72px 56px 12px;
  font: 38px/46px Fraunces_600SemiBold;
  text-wrap: balance;
}

.sign-in-page > section > p {
  max-width: 480px;
  margin: 0 56px 32px;
  font-size: 17px;
  line-height: 26px;
}

.sign-in-page > section > div {
  display: flex;
  flex: 1;
  min-height: 0;
  mask-image: linear-gradient(transparent, black 48px);
}

.sign-in-flow {
  display: flex;
  flex: 0 1 520px;
  flex-direction: column;
  width: min(432px, 100%);
  min-height: 0;
  margin: auto;
}

.sign-in-flow label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.sign-in-flow [type="checkbox"] {
  flex: none;
  width: 20px;
  height: 20px;
}

.languages {
  padding: 8px;
  text-align: center;
}

.languages button {
  padding: 12px;
  border: none;
  background: none;
  color: var(--onSurfaceVariant);
  font: inherit;
  cursor: pointer;
}

.languages [aria-pressed="true"] {
  color: var(--primary);
  text-decoration: underline;
  text-underline-offset: 6px;
}

@media (max-width: 839px) {
  .sign-in-page > section {
    display: none;
  }
}
