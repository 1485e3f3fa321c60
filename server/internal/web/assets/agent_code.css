.home-link {
  display: flex;
  align-items: center;
  gap: clamp(8px, 3vw, 14px);
  padding: 10px;
  transition: transform 0.12s;
}

.home-link:active {
  transform: scale(0.97);
}

.home-link > div {
  display: grid;
  flex: 1;
  gap: 4px;
}

.home-link h2 {
  font-size: clamp(1rem, 4.6vw, 1.125rem);
}

.home-link > .icon {
  color: var(--text-secondary);
}
