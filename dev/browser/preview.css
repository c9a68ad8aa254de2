/* Makes a desktop browser resemble a phone: one narrow column, no scroll bars, a modern sans-serif. */
html {
  color-scheme: dark;
  background: #000;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

body * {
  font-family: -apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif !important;
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}
