.link {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  min-height: 2.625rem;
  padding-inline: var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-size: 0.9375rem;
  text-decoration: none;

  svg {
    color: var(--mantine-color-navy-5);
  }

  &:hover {
    background-color: var(--mantine-color-gray-0);
  }

  &[aria-current='page'] {
    background-color: var(--mantine-color-navy-1);
    color: var(--mantine-color-navy-6);
    font-weight: 700;

    svg {
      color: inherit;
    }
  }
}

.label {
  flex: 1;
}
