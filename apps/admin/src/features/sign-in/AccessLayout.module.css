.layout {
  display: flex;
  min-height: 100dvh;
  background: var(--color-background);
}

.banner {
  position: relative;
  display: flex;
  flex: 0 0 44%;
  flex-direction: column;
  justify-content: space-between;
  overflow: hidden;
  padding: 40px 48px 48px;
  background: var(--gradient-brand);
  color: var(--color-white);
}

.rings,
.logo {
  position: absolute;
  top: 44%;
  left: 50%;
  translate: -50% -50%;
}

.rings {
  width: 900px;
  opacity: 0.15;
  mask-image: linear-gradient(transparent 8%, black 30%, black 62%, transparent 88%);
}
