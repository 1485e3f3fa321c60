.gallery-frame {
  position: relative;
}

.track {
  display: flex;
  overflow-x: auto;
  overscroll-behavior-x: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
  outline-offset: -3px;
}

.track > * {
  flex: none;
  width: 100%;
  outline-offset: -3px;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.gallery .track {
  height: min(77vw, 480px);
}

.gallery img {
  width: 100%;
  height: 100%;
  background: var(--surface-muted);
}

/* A wide frame would crop most of a portrait photo. */
.gallery .portrait img {
  object-fit: contain;
  background: var(--brand);
}

.photo-counter {
  position: absolute;
  right: 14px;
  bottom: 14px;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 6px 12px;
  border-radius: 16px;
  background: #000000b8;
  color: #fff;
  font-size: 0.8125rem;
  font-weight: 700;
  pointer-events: none;
}

.photo-counter .icon {
  width: 1rem;
  height: 1rem;
  margin-right: 2px;
}

.photo-unit {
  display: none;
}

.thumbnails {
  display: flex;
  gap: 8px;
  padding: 10px 16px 4px;
  overflow-x: auto;
  scrollbar-width: none;
}

.thumbnails a {
  flex: none;
  width: min(29vw, 180px);
  height: min(20vw, 120px);
}

.thumbnails img {
  border-radius: 14px;
}

.gallery-placeholder {
  display: grid;
  place-items: center;
  height: 200px;
  background: var(--brand);
  color: #ffffff8c;
}

.gallery-placeholder .icon {
  width: 72px;
  height: 72px;
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  overflow: hidden;
  background: #000;
  color: #fff;
}

html:has(.viewer[open]) {
  overflow: hidden;
}

.viewer .track,
.viewer img {
  height: 100%;
  object-fit: contain;
}

.viewer .icon-button {
  background: #262626d9;
  color: #fff;
}

.viewer :focus-visible {
  outline-color: #fff;
}

.viewer-close {
  position: absolute;
  top: 16px;
  right: 16px;
}

.viewer-controls {
  position: absolute;
  bottom: 24px;
  left: 50%;
  display: flex;
  align-items: center;
  gap: 12px;
  border-radius: 22px;
  background: #262626;
  font-weight: 700;
  white-space: nowrap;
  width: max-content;
  transform: translateX(-50%);
}

/* A mosaic of the first one, two, three or five photos replaces the track. */
@media (min-width: 840px) {
  .gallery .track {
    display: grid;
    grid: 1fr 1fr / auto-flow 1fr;
    gap: 8px;
    height: clamp(360px, 40vw, 480px);
    overflow: hidden;
    border-radius: 28px;
  }
  .gallery .track a {
    min-height: 0;
  }
  .gallery .portrait:not(:only-child) img {
    object-fit: cover;
  }
  .gallery .track a:hover {
    filter: brightness(0.92);
  }
  .gallery .track a:first-child {
    grid-area: span 2 / span 2;
  }
  .gallery .track a:nth-child(2):last-child {
    grid-row: span 2;
  }
  .gallery .track a:nth-child(4):last-child,
  .gallery .track a:nth-child(n + 6),
  .thumbnails,
  .photo-position {
    display: none;
  }
  .photo-unit {
    display: inline;
  }
  .gallery-placeholder {
    height: 260px;
    border-radius: 28px;
  }
}
