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

/* On a phone, a row of four or more cells wraps, each under its column's title. */
@media (width < 36em) {
  .scrollArea [data-single-line] {
    white-space: normal;
  }

  .scrollArea:has(th:nth-child(4)) {
    thead {
      display: none;
    }

    table,
    tbody {
      display: block;
    }

    tr {
      display: flex;
      flex-wrap: wrap;
      padding: 0.5rem 0.75rem;
    }

    tr td {
      min-width: 33.3%;
      max-width: 100%;
      padding: 0.25rem 0.5rem;
      text-align: start;
    }

    [data-title]::before {
      content: attr(data-title);
      display: block;
      color: var(--mantine-color-dimmed);
      font-size: var(--mantine-font-size-xs);
    }

    td:not([data-title]) {
      align-self: end;
      padding-inline: 0;
    }
  }
}
