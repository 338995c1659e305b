@media (width < 36em) {
  .filterBar > * {
    flex-grow: 1;
    flex-basis: 9rem;
  }
}
