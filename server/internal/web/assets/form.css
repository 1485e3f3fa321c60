.form-heading {
  gap: 2px;
}

.form-heading h2 {
  font-size: 1.375rem;
}

.form-heading p {
  font-size: 0.9375rem;
}

.name-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 16px 10px;
}

.field > label {
  display: block;
  margin-bottom: 6px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.field > .question {
  margin-bottom: 8px;
  color: var(--text);
  font-size: 1rem;
  font-weight: 700;
}

.hint {
  display: inline-block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.input {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--input);
  appearance: none;
}

.input::placeholder {
  color: var(--placeholder);
}

textarea.input {
  resize: vertical;
}

input,
textarea {
  scroll-margin: 96px;
}

.input:focus-within {
  border-color: var(--primary);
  outline: 1px solid var(--primary);
  outline-offset: 0;
  box-shadow: 0 0 0 4px var(--tint);
}

.field:has(.error:not(:empty)) :is(.input, .choice span) {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.error {
  margin-top: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.banner {
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.9375rem;
  font-weight: 600;
}

.error:empty,
.banner:empty {
  display: none;
}

.suggestion {
  min-height: 44px;
  margin-top: 6px;
  padding: 8px 14px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
  text-align: left;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice {
  position: relative;
  flex: 1 1 auto;
  min-width: 30%;
}

.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.choice span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 100%;
  min-height: 48px;
  padding: 8px 10px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
}

.choice :active + span {
  background: var(--surface-muted);
}

.choice :checked + span {
  border-color: var(--primary);
  background: var(--tint);
  box-shadow: inset 0 0 0 1px var(--primary);
  color: var(--accent);
}

.choice :focus-visible + span {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.consent {
  display: flex;
  gap: 12px;
  min-height: 44px;
  color: var(--text-secondary);
  cursor: pointer;
}

.consent span {
  font-size: 0.9375rem;
}

.consent input {
  flex: none;
  width: 24px;
  height: 24px;
  border: 2px solid var(--placeholder);
  border-radius: 8px;
  appearance: none;
}

.consent :checked {
  border-color: var(--primary);
  background: var(--primary);
}

.consent :checked::after {
  content: '';
  display: block;
  width: 5px;
  height: 10px;
  margin: 2px auto;
  border: solid var(--on-primary);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}

.button[aria-disabled='true'] {
  opacity: 0.75;
  cursor: progress;
}

@media (forced-colors: active) {
  .choice :checked + span {
    outline: 3px solid;
  }
}

@media (min-width: 840px) {
  .form-heading h2 {
    font-size: 1.75rem;
  }
}
