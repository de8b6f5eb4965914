body {
  background: var(--color-page);
  font-size: var(--mantine-font-size-sm);
  letter-spacing: -0.006em;
  overflow-wrap: break-word;
}

h1 {
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

p:not([data-truncate]) {
  text-wrap-style: pretty;
}

.lucide {
  flex: none;
}

:is(.mantine-Radio-radio, .mantine-Checkbox-input):not(:checked) {
  border-color: var(--color-textMuted);
}

.mantine-InputWrapper-label {
  margin-bottom: 6px;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  margin-top: 6px;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

/* An error replaces the hint, which it usually repeats. */
.mantine-InputWrapper-error + .mantine-InputWrapper-description {
  display: none;
}

summary {
  color: var(--color-primary);
  font-weight: 500;
  cursor: pointer;
}

.mantine-Radio-description {
  margin-top: 1px;
}

/* Mantine's setting for reduced motion covers transitions, but not this pulse. */
@media (prefers-reduced-motion: reduce) {
  .mantine-Skeleton-root::after {
    animation: none;
  }
}

/* A dialog mounts already open, so Mantine runs no transition for it. */
@media (prefers-reduced-motion: no-preference) {
  .mantine-Modal-overlay,
  .mantine-Modal-content {
    animation: fade-in 160ms ease-out;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
