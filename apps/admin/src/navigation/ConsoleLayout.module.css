.bar {
  overflow: clip;
  background: var(--gradient-sidebar);
  color: var(--color-white);

  & :focus-visible {
    outline: 2px solid var(--color-white);
    outline-offset: -2px;
  }
}

.main {
  outline: none;
}

.skipButton {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: var(--mantine-z-index-max);

  &:not(:focus) {
    clip-path: inset(50%);
  }
}

.rings {
  position: absolute;
  bottom: -290px;
  left: -330px;
  z-index: -1;
  width: 620px;
  opacity: 0.07;
}

.link,
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  border-radius: var(--mantine-radius-md);

  &:hover {
    background: color-mix(in srgb, var(--color-gradientSurface) 55%, transparent);
  }
}

.link {
  min-height: 38px;
  padding-inline: 12px 8px;
  color: var(--color-onGradientMuted);
  font-weight: 500;
  text-decoration: none;

  &[aria-current='page'] {
    background: var(--color-gradientSurface);
    color: var(--color-white);
    font-weight: 600;
  }
}

.count {
  min-width: 22px;
  margin-left: auto;
  padding-inline: 7px;
  border-radius: var(--mantine-radius-xl);
  background: var(--color-gradientSurface);
  color: var(--color-white);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 22px;
  text-align: center;

  [aria-current='page'] & {
    background: var(--color-white);
    color: var(--color-navy);
  }
}

.account {
  margin: 12px;
  padding: 8px;
}
