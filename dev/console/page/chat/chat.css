.card:has(.chat) {
  flex: 1;
  min-height: 0;
}

.chat {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / clamp(180px, 30%, 240px) minmax(0, 1fr);
  gap: 12px;
  min-height: 0;

  nav {
    overflow-y: auto;
  }
  nav button {
    display: flex;
    align-items: center;
    gap: 10px;
    width: 100%;
    padding: 8px;
    border-radius: 12px;
    outline-offset: -2px;
    text-align: left;
  }
  nav button:hover {
    background: var(--background);
  }
  nav button[aria-current='true'] {
    background: var(--line);
  }
  nav strong {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.avatar {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: #556378;
  color: white;
  font-size: 13px;
  font-weight: 600;

  &::after {
    position: absolute;
    right: -3px;
    bottom: -3px;
    width: 10px;
    height: 10px;
    border: 2px solid var(--card);
    border-radius: 50%;
  }
  &[data-presence='onDuty']::after {
    content: '';
    background: #16a34a;
  }
  &[data-presence='loggedIn']::after {
    content: '';
    background: var(--warning);
  }
}

.thread {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

/* Reversed, so that it rests at the newest message without a script. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 12px;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--background);

  ul {
    display: grid;
    justify-items: start;
    gap: 8px;
  }
}

.bubble {
  max-width: 80%;
  padding: 8px 12px;
  border-radius: 14px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;

  strong,
  time {
    font-size: 12px;
  }
  time {
    opacity: 0.75;
  }
  &[data-own='true'] {
    justify-self: end;
    border-bottom-right-radius: 4px;
    background: var(--primary);
    color: var(--on-primary);
  }
  &[data-own='false'] {
    border-bottom-left-radius: 4px;
    background: color-mix(in srgb, currentcolor 22%, var(--card));
    > * {
      color: var(--text);
    }
  }
}

.composer {
  display: flex;
  gap: 8px;
}
