/* An input shows its focus with its own border, as on a phone. */
input:focus,
textarea:focus {
  outline: none;
}

/* A hidden toast waits below the screen, which would let the page itself scroll. */
#root {
  overflow: clip;
}
