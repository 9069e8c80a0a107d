body [dir],
body input,
body select {
  font-family: Inter, system-ui, sans-serif;
}

/* A field's frame shows the focus. */
body input:focus-visible {
  outline: none;
}

/* Pulling down on the drawing must not reload the page. */
html {
  overscroll-behavior: none;
}
