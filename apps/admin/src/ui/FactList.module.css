.list,
.row {
  display: flex;
  margin: 0;

  & dt {
    color: var(--color-textMuted);
  }

  & dd {
    min-width: 0;
    margin: 0;
    font-weight: 500;
  }
}

.list {
  flex-direction: column;
  gap: 14px;

  & > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 16px;
  }

  & dt {
    flex: none;
  }

  & dd {
    text-align: right;
  }
}

.row {
  flex-wrap: wrap;
  gap: 16px 32px;

  & > div {
    flex: auto;
    min-width: 0;
  }

  & dt {
    margin-bottom: 2px;
    font-size: var(--mantine-font-size-xs);
  }

  & dd {
    font-size: 1rem;
    font-weight: 600;
  }
}
