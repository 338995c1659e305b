.scrollArea {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;

  td {
    max-width: 26rem;
  }

  [data-end-aligned] {
    text-align: end;
  }

  [data-single-line] {
    white-space: nowrap;
  }

  /* The previous rows remain while the next ones load. The delay prevents flicker. */
  [aria-busy='true'] & {
    opacity: 0.5;
    transition: opacity 0s 200ms;
  }
}

.linkedRow {
  --tr-hover-bg: var(--mantine-color-gray-0);
  cursor: pointer;
}
