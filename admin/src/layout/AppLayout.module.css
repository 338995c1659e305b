.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-md);
  padding-inline: var(--mantine-spacing-md);
  background-color: var(--mantine-color-navy-6);
  color: var(--mantine-color-white);

  :focus-visible {
    outline: 2px solid var(--mantine-color-white);
    outline-offset: 2px;
  }
}

.logo {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  color: inherit;
  font-size: var(--mantine-font-size-xl);
  font-weight: 800;
  text-decoration: none;
}

.skipLink {
  position: absolute;
  padding: 0.5rem 1rem;
  background-color: inherit;
  color: inherit;

  &:not(:focus) {
    translate: 0 -5rem;
  }
}

.sidebar {
  padding: var(--mantine-spacing-sm);
  overflow-y: auto;
}
