.console {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 520px;
  container-type: inline-size;
}

.masthead {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 20px 4px;
  background: var(--card);

  img {
    width: 42px;
    border-radius: 11px;
    box-shadow: 0 0 0 1px var(--line);
  }
  h1 {
    font-size: 19px;
    line-height: 1.2;
    letter-spacing: -0.01em;
  }
}

.tabs {
  display: flex;
  gap: 24px;
  padding: 0 20px;
  border-bottom: 1px solid var(--line);
  background: var(--card);

  button {
    display: flex;
    align-items: center;
    gap: 7px;
    height: 44px;
    color: var(--muted);
    font-weight: 600;
  }
  button:hover {
    color: var(--text);
  }
  [aria-selected='true'] {
    box-shadow: inset 0 -2px var(--primary);
    color: var(--text);
  }
}

.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
  padding: 16px 20px;
  overflow-y: auto;
}

.columns {
  display: grid;
  align-items: start;
  gap: 14px;

  @container (width > 1000px) {
    grid-template-columns: 4fr 3fr;
  }
}
