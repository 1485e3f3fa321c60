.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}

.stack,
.actions,
.heading {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.actions,
.heading {
  gap: 8px;
}

.heading p,
.secondary {
  color: var(--text-secondary);
}

.secondary {
  font-size: 0.875rem;
}

.strong {
  color: var(--text);
  font-weight: 700;
}

.eyebrow {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.prose {
  line-height: 1.55;
  white-space: pre-line;
}

.card {
  padding: 16px;
  border: 1px solid var(--card-outline);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.centered {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 32px 16px;
}

.message,
.column {
  width: 100%;
  max-width: 440px;
}

.message {
  gap: 20px;
  padding: 28px 24px;
  border-radius: 28px;
}

.outcome {
  align-items: center;
  padding: 8px 0;
  text-align: center;
  text-wrap: balance;
}

.outcome > :first-child {
  margin-bottom: 8px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  transition: transform 0.12s;
}

.tinted,
.icon-button,
.icon-tile,
.date-tile {
  background: var(--tint);
  color: var(--accent);
}

.plain {
  background: none;
  color: var(--accent);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.button:active,
.icon-button:active {
  transform: scale(0.97);
}

@media (hover: hover) {
  .button:hover,
  .icon-button:hover {
    filter: brightness(1.1);
  }
}

.icon-tile,
.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  width: 4rem;
  height: 4rem;
  border-radius: 18px;
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
  text-transform: uppercase;
}

.icon-tile .icon {
  width: 2rem;
  height: 2rem;
}

.date-tile b {
  font-size: 1.5rem;
  font-weight: 800;
}

.badge {
  width: fit-content;
  padding: 4px 10px;
  border-radius: 14px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.neutral,
.notice {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  font-size: 0.875rem;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px clamp(14px, 20vw - 50px, 56px);
  color: var(--text-secondary);
  font-size: clamp(0.8125rem, 3.8vw, 0.875rem);
}

.figures b {
  display: block;
  color: var(--text);
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.2;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: clamp(72px, 24vw, 104px);
  height: auto;
  aspect-ratio: 1;
  border-radius: 18px;
  background: var(--tint);
  color: var(--accent);
}

.thumbnail .icon {
  width: 40%;
  height: 40%;
}

.agent {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.3;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: #ffb257;
  color: #241300;
  font-weight: 800;
}

.agent-card {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.agent-card .agent {
  flex: 999 1 260px;
}

.agent-actions {
  display: flex;
  flex: 1 1 240px;
  align-items: center;
  gap: 8px;
}

.agent-actions .button {
  flex: 1;
  min-height: 44px;
}

.agent-contact {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  justify-content: center;
  width: 100%;
  text-align: center;
}

.footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
