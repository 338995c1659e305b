.layout {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  min-height: 100dvh;

  @media (min-width: 48em) {
    grid-template: 1fr / 2fr 3fr;
  }
}

.brand,
.content {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-lg);
}

.brand {
  background-color: var(--mantine-color-navy-6);
  color: var(--mantine-color-white);
}
