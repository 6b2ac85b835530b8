.preview-layout {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 64px);
  padding: 0 24px;
  background: radial-gradient(60% 80% at 25% 50%, var(--primaryContainer), transparent)
    var(--background);
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1b1416;
  border-radius: 36px;
  background: var(--background);
  box-shadow:
    0 0 0 1.5px #5b4c50,
    0 28px 60px -20px rgb(40 10 20 / 55%);
}

#panel-slot {
  flex: 0 1 700px;
  height: min(864px, 100vh - 28px);
  overflow-y: auto;
  scrollbar-width: thin;
}
