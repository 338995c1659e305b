/* Keeps a scroll target clear of the fixed header. */
html {
  scroll-padding-top: 4.5rem;
}

body {
  background-color: var(--mantine-color-gray-0);
  overflow-wrap: break-word;
}
