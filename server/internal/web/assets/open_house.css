.split {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.hero {
  position: relative;
  display: flex;
  align-items: flex-end;
  min-height: clamp(230px, 42vw, 340px);
  overflow: hidden;
  background: var(--brand);
  color: #fff;
}

.hero img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.hero > .icon {
  position: absolute;
  top: 8%;
  right: -4%;
  width: 50%;
  height: 70%;
  opacity: 0.1;
}

/* The scrim grows with the text, so the contrast holds over any photo. */
.hero-text {
  position: relative;
  display: grid;
  gap: 2px;
  width: 100%;
  margin-top: 48px;
  padding: 56px max(20px, 50% - 260px) 42px;
  background: linear-gradient(#0000, #00000094 56px, #000000bf);
}

.hero h1 {
  font-size: clamp(1.5rem, 7.4vw, 2rem);
}

.hero-summary {
  display: none;
}

.panel {
  position: relative;
  flex: 1;
  margin-top: -28px;
  padding: 20px max(20px, 50% - 260px) 32px;
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}

.panel .card {
  border-color: var(--outline);
  box-shadow: none;
}

@media (min-width: 840px) {
  .split {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .hero {
    position: sticky;
    top: 0;
    height: 100dvh;
  }
  .hero-text {
    gap: 8px;
    padding: 140px 48px 48px;
    background: linear-gradient(#0000, #00000094 140px, #000000cc);
    font-size: 1.25rem;
  }
  .hero h1 {
    font-size: clamp(2rem, 3.8vw, 3.5rem);
  }
  .hero .eyebrow {
    font-size: 0.875rem;
  }
  .hero-summary {
    display: block;
  }
  .panel {
    display: grid;
    align-items: center;
    margin: 0;
    padding: 40px max(40px, 25vw - 260px);
    border-radius: 0;
  }
}
