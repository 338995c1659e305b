.viewport {
  position: relative;
  width: 100%;
  max-height: max(20rem, 90dvh - 11rem);
  overflow: hidden;
  border: 1px solid var(--mantine-color-gray-4);
  border-radius: var(--mantine-radius-sm);
  background-color: var(--mantine-color-white);
  box-shadow: var(--mantine-shadow-xs);
}

.frame {
  position: absolute;
  border: 0;
  transform-origin: top left;
}
