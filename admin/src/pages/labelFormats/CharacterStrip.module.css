.strip {
  display: flex;
  flex-wrap: wrap;
  row-gap: 0.25rem;
  outline: none;
  user-select: none;
}

.character {
  width: 1.6875rem;
  height: 2.625rem;
  margin-inline-end: -1px;
  border: 1px solid var(--mantine-color-gray-4);
  font-size: 1.1875rem;
  font-weight: 800;
  line-height: 2.5rem;
  text-align: center;
  cursor: pointer;

  &:hover,
  .strip:focus-visible &[data-cursor] {
    z-index: 1;
    outline: 2px solid var(--mantine-color-navy-6);
    outline-offset: -1px;
  }
}

.hint {
  display: none;
  margin-top: 0.25rem;

  .strip:focus-visible + & {
    display: block;
  }
}
