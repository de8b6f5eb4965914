body.desktop {
  display: grid;
  place-items: center;
  background: #dadde6;
}

body.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 12px solid #0b1020;
  border-radius: 32px;
}

/* A native header insets its buttons. The selector finds the header's row by the inline styles of its title. */
div:has(> div[style*='max-width'][style*='margin-left: 16px'] > h1) {
  padding: 0 16px !important;
}

/* A native header truncates a long title before it reaches the buttons. */
div[style*='max-width'][style*='margin-left: 16px']:has(> h1) {
  max-width: calc(100vw - 136px) !important;
  margin-inline: 4px !important;
}

/* A native field has no focus outline. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* The browser's stack shows a sheet as a full page. These rules draw it over the dimmed previous screen. */
div[aria-hidden='true']:has(+ div [role='dialog']) {
  display: flex !important;
}

div[aria-hidden='true'] + div:has([role='dialog']) {
  background: rgb(11 16 32 / 45%) !important;
}

div[aria-hidden='true'] + div div:has([role='dialog']) {
  justify-content: flex-end;
  background: none !important;
}
