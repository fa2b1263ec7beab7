.sources {
  display: grid;
  grid-template-columns: repeat(8, minmax(0, 1fr));
  gap: 4px;

  label {
    position: relative;
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 4px 8px;
    padding: 6px;
    border-radius: 14px;
    font-size: 12px;
    line-height: 1.25;
    text-align: center;

    @container (width > 1000px) {
      flex-direction: row;
      text-align: left;
    }
  }
  label:hover {
    background: var(--background);
  }
  label:has(:checked) {
    background: var(--background);
    box-shadow: inset 0 0 0 2px var(--primary);
  }
  .name {
    width: min-content;
  }
}

.raise-fields {
  display: flex;
  align-items: end;
  gap: 10px;
  margin: 12px 0 2px;
}

.alarm {
  display: flex;
  align-items: start;
  gap: 10px;
  padding: 10px 0;
  border-top: 1px solid var(--line);

  &:last-child {
    padding-bottom: 0;
  }
  .band {
    flex: none;
    width: 5px;
    height: 44px;
    margin-right: -4px;
    border-radius: 3px;
    box-shadow: inset 0 0 0 1px light-dark(#0002, #fff3);
  }
  .heading {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 8px;
  }
  .was-reset {
    width: 106px;
    font-size: 12px;
    text-align: center;
  }
  .actions {
    display: flex;
    align-items: center;
    gap: 4px;
    height: 44px;
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 2px 8px;
    margin-top: 3px;
    color: var(--muted);
    font-size: 12px;
  }
}

.figures {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  white-space: nowrap;
  margin-bottom: 12px;

  div {
    padding: 8px;
    border-radius: 12px;
    background: var(--background);
  }
  dt {
    font-size: 12px;
  }
  dd {
    font-size: 20px;
    font-weight: 600;
    font-variant-numeric: tabular-nums;
  }
}

.moments {
  display: flex;
  gap: 16px;
  margin-top: 8px;

  dt,
  dd {
    font-size: 12px;
    font-variant-numeric: tabular-nums;
  }
}

.note {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 8px;

  .activity {
    padding: 2px 8px;
    border: 1px solid var(--line);
    border-radius: 8px;
  }
  span {
    font-size: 12px;
  }
  q {
    width: 100%;
    font-size: 13px;
    white-space: pre-wrap;
  }
}
