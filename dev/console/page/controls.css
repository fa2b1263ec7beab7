.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 7px;
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;

  &.plain {
    padding: 0 8px;
    border-color: transparent;
    color: var(--muted);
  }
  &.icon {
    width: 28px;
    padding: 0;
  }
  &.primary,
  &.danger {
    height: 42px;
    padding: 0 18px;
    border: 0;
    border-radius: 12px;
    font-size: 14px;
  }
  &.primary {
    background: var(--primary);
    color: var(--on-primary);
  }
  &.danger {
    background: var(--danger);
    color: white;
  }
  &:hover {
    box-shadow: inset 0 0 0 40px color-mix(in srgb, currentcolor 8%, transparent);
  }
  &:active {
    scale: 0.97;
  }
  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }
}

select,
input[type='text'] {
  height: 42px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  text-overflow: ellipsis;
}
::placeholder {
  color: var(--muted);
}

.field {
  position: relative;
  display: grid;
  flex: 1;
  gap: 4px;
  min-width: 0;

  label {
    color: var(--muted);
    font-size: 12px;
    font-weight: 600;
  }
  select {
    min-width: 0;
    padding-right: 32px;
    appearance: none;
    cursor: pointer;
  }
  &::after {
    content: '';
    position: absolute;
    right: 15px;
    bottom: 19px;
    width: 6px;
    height: 6px;
    border: solid var(--muted);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
    pointer-events: none;
  }
}

/* A real input, unseen, over the thing that stands for it. */
.covering {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
  font-size: 0;
}

.chip {
  padding: 2px 9px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
}
.badge {
  min-width: 20px;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  text-align: center;
}

.picture {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 12px;
  background: var(--line);
  color: var(--muted);

  img {
    width: 100%;
    aspect-ratio: 1;
    object-fit: cover;
  }
}

.card {
  display: flex;
  flex-direction: column;
  min-width: 0;
  padding: 14px 16px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 16px;
    margin-bottom: 12px;
  }
  h2 {
    font-size: 16px;
  }
}

.empty {
  max-width: 320px;
  margin: auto;
  padding: 28px 0;
  color: var(--muted);
  text-align: center;
  text-wrap: balance;
}

.toast {
  position: absolute;
  inset: auto 20px 20px;
  z-index: 2;
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  margin: auto;
  padding: 6px 8px 6px 16px;
  border-radius: 12px;
  box-shadow: 0 8px 24px #0004;
  font-weight: 600;

  button {
    display: flex;
    padding: 8px;
  }
}
