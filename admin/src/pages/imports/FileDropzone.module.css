.dropzone {
  position: relative;
  padding-inline: var(--mantine-spacing-md);
  border: 1px dashed var(--mantine-color-navy-5);
  border-radius: var(--mantine-radius-lg);
  background-color: var(--mantine-color-gray-0);
  color: var(--mantine-color-navy-6);
  overflow-wrap: anywhere;

  &:hover,
  &[data-dragged-over] {
    background-color: var(--mantine-color-navy-1);
  }

  &:has(:focus-visible),
  &[data-dragged-over] {
    outline: 2px solid var(--mantine-color-navy-6);
    outline-offset: -2px;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
