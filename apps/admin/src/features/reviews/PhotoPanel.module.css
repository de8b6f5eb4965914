.frame {
  aspect-ratio: 9 / 8;
  max-height: max(20rem, 56dvh);
  width: 100%;
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  align-items: center;
}

.viewport {
  height: 100%;
  overflow: auto;
  background: var(--color-surface);
  cursor: zoom-in;
  outline-offset: -2px;

  &[data-zoomed='true'] {
    cursor: zoom-out;
  }
}

.canvas {
  position: relative;
  overflow: hidden;
  container-type: size;
}

.image {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  translate: -50% -50%;
  object-fit: contain;

  &[data-sideways='true'] {
    width: 100cqh;
    height: 100cqw;
  }
}
