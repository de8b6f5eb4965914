.panel {
  min-width: 0;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
  box-shadow: 0 1px 2px rgb(11 16 32 / 4%);
}

.header {
  min-height: 56px;
  padding: 10px 20px;
  border-bottom: 1px solid var(--color-border);
}

.footer {
  padding: 12px 20px;
  border-top: 1px solid var(--color-border);
}

.inset {
  padding: 14px 16px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--color-border) 45%, transparent);
}

.columns,
.columns > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-lg);
}

@media (min-width: 75em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 21rem;
  }
}
