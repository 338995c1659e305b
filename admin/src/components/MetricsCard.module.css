.metrics {
  display: flex;
  flex-wrap: wrap;
  row-gap: var(--mantine-spacing-md);
  margin: 0;
}

.metric {
  display: flex;
  flex: 1 1 6rem;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding-inline: var(--mantine-spacing-sm);
  text-align: center;

  @media (width >= 36em) {
    & + & {
      border-inline-start: 1px solid var(--mantine-color-gray-3);
    }
  }
}

.value {
  font-size: 1.625rem;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1.3;
  white-space: nowrap;
}
