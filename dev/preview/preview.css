#preview {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  background: var(--panel);
  color: var(--foreground);
  font:
    14px/1.4 Inter_400Regular,
    sans-serif;
}
#preview iframe {
  flex: 1;
  align-self: center;
  width: 100%;
  max-width: 430px;
  min-height: 0;
  border: 0;
}
#preview details {
  max-height: 55%;
  padding: 0 16px;
  overflow: auto;
  border-top: 1px solid var(--border);
}
#preview summary {
  padding: 10px 0;
  cursor: pointer;
}
#preview summary small {
  float: right;
}
#preview :is(summary, h2, button, code) {
  font:
    14px/1.4 Inter_700Bold,
    sans-serif;
  color: var(--foreground);
}
#preview small {
  font:
    13px/1.4 Inter_400Regular,
    sans-serif;
  color: var(--muted);
}
#preview h2 {
  margin: 18px 0 6px;
}
#preview code {
  min-width: 64px;
  color: var(--accent-text);
  user-select: all;
}
#preview button {
  display: grid;
  width: 100%;
  margin-bottom: 8px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--page);
  text-align: left;
  cursor: pointer;
}
#preview button:hover {
  border-color: var(--accent);
}
#preview :is(label, p) {
  display: flex;
  align-items: baseline;
  gap: 8px;
  margin: 0;
  padding: 4px 0;
  accent-color: var(--accent);
}

@media (min-width: 760px) {
  #preview {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 24px;
  }
  #preview iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 1px var(--border),
      0 20px 60px rgb(0 0 0 / 18%);
  }
  #preview details {
    width: 330px;
    max-height: 100vh;
    border: 0;
  }
}
