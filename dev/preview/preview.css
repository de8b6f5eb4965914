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

/* A native header insets its buttons, and a native field has no focus outline. */
[data-testid='header-button'] {
  margin: 0 16px !important;
}

input {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* The browser's stack shows a sheet as a full page. These rules draw it over the dimmed previous screen. */
div[aria-hidden='true']:has(+ div [data-testid='sheet']) {
  display: flex !important;
}

div[aria-hidden='true'] + div:has([data-testid='sheet']) {
  background: rgb(11 16 32 / 45%) !important;
}

div[aria-hidden='true'] + div div:has([data-testid='sheet']) {
  justify-content: flex-end;
  background: none !important;
}

[data-testid='sheet'] {
  border-radius: 28px 28px 0 0;
}
