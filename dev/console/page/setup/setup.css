.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
  gap: 8px;

  li {
    display: flex;
    align-items: center;
    padding: 6px;
    border: 1px solid var(--line);
    border-radius: 14px;
  }
  .grow {
    margin-left: 10px;
    font-size: 13px;
  }
}

input[type='color'] {
  width: 44px;
  height: 40px;
  cursor: pointer;

  &::-webkit-color-swatch-wrapper {
    padding: 0;
  }
  &::-webkit-color-swatch {
    border: 1px solid light-dark(#0002, #fff3);
    border-radius: 10px;
  }
}
