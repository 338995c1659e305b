.button {
  font-weight: 700;

  &[data-size='md'] {
    min-width: 6.875rem;
    font-size: 0.9375rem;
  }

  &[data-variant='outline']:not(:hover, :disabled) {
    background-color: var(--mantine-color-white);
  }
}

.input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
}

.inputSection {
  color: var(--mantine-color-navy-5);
}

.choice:not(:checked) {
  border-color: var(--mantine-color-navy-5);
}

.inputLabel {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 400;
}

.inputError {
  font-weight: 600;
}

/* Keeps a focused input clear of the sticky title and DialogActions. */
.modalContent {
  scroll-padding-block: 6rem;
}

.modalTitle {
  font-size: var(--mantine-font-size-xl);
  font-weight: 800;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

/* On a phone, the calendar needs the whole width. */
.datePresets {
  @media (width < 36em) {
    display: none;
  }
}

.table {
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}

.tableHeader {
  background-color: var(--mantine-color-gray-1);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
  white-space: nowrap;
}

.tab {
  color: var(--mantine-color-dimmed);
  font-size: 0.9375rem;
  font-weight: 700;

  &[data-active] {
    color: var(--mantine-color-navy-6);
  }
}
