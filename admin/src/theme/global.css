body {
  background-color: var(--mantine-color-gray-0);
  overflow-wrap: break-word;
}
