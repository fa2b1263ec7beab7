.phone-pane {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 16px;
  padding: 12px 24px;
  border-left: 1px solid var(--line);
  background: var(--well);

  > header {
    display: flex;
    justify-content: space-between;
    gap: 8px;
  }
  > footer {
    display: flex;
    gap: 24px;
    text-align: center;
    white-space: nowrap;
  }
}

.phones {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-around;
  gap: 24px;
  min-height: 0;
}

.phone {
  position: relative;
  border-radius: 22px;

  &::before {
    content: '';
    position: absolute;
    inset: -5px;
    border-radius: 26px;
    background: light-dark(var(--slate), var(--outline));
  }

  iframe {
    position: absolute;
    border: 0;
    border-radius: inherit;
    transform-origin: top left;
  }
}

.starting {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  border-radius: inherit;
  background: var(--slate);
  color: white;

  img {
    width: 120px;
    @media (prefers-reduced-motion: no-preference) {
      animation: glow 1s ease-in-out infinite alternate;
    }
  }
  strong {
    font-size: 17px;
  }
  p {
    opacity: 0.75;
  }
}

@keyframes glow {
  to {
    opacity: 0.45;
  }
}

.logins {
  inset: 56px 16px auto auto;
  padding: 10px 16px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 12px 32px #0004;
  color: inherit;

  table {
    margin-bottom: 8px;
    text-align: left;
  }
  th,
  td {
    padding: 6px 12px 6px 0;
  }
}
