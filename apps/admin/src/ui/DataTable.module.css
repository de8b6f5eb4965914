.table {
  & th {
    padding-block: 11px;
    color: var(--color-textMuted);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
    white-space: nowrap;
  }

  & td {
    height: 60px;
    padding-block: 8px;
  }

  & :is(th, td):first-child {
    padding-left: 20px;
  }

  & :is(th, td):last-child {
    padding-right: 20px;
  }

  & tr {
    position: relative;
  }

  & tr:has(.rowLink):hover {
    background: var(--color-surface);
  }
}

/* The link covers its row, so the whole row has a link's behavior, including "open in new tab". */
.rowLink {
  display: block;
  width: 100%;
  color: inherit;
  text-decoration: none;
  outline: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible::after {
    border-radius: var(--mantine-radius-lg);
    outline: 2px solid var(--color-primary);
    outline-offset: -3px;
  }
}
