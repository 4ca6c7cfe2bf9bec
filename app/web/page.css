html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * Screens beneath the open one keep their layout, so that a list keeps its
 * place, and are out of the Tab key's reach.
 */
main [aria-hidden='true']:has([tabindex]) {
  display: flex !important;
  visibility: hidden;
}
