.scrollArea {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;

  td {
    max-width: 26rem;
  }
}

.endAligned {
  text-align: end;
  white-space: nowrap;
}

.linkedRow {
  --tr-hover-bg: var(--mantine-color-gray-0);
  cursor: pointer;
}
