.fieldGroup {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.fieldChip {
  width: auto;
  padding: 0.125rem 0.625rem;
  border: 2px solid var(--mantine-color-white);
  border-radius: var(--mantine-radius-xl);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
  line-height: 1.25rem;

  &[data-checked] {
    border-color: currentColor;
  }
}

.emptyStrip {
  padding: 0.625rem 0.875rem;
  border: 1px dashed var(--mantine-color-gray-4);
}
