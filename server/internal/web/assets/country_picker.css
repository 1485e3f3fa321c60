.phone {
  display: flex;
  flex-wrap: wrap;
  padding: 0;
}

.phone > * {
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  background: none;
}

.phone select {
  width: calc(100% - 20px);
  margin: 0 10px;
  padding: 0;
  border-bottom: 1px solid var(--outline);
  border-radius: 0;
  background: var(--input);
}

/* Hiding the select before the script does saves laying out its options, and a layout shift. */
@media (scripting: enabled) {
  .phone select {
    display: none;
  }
}

.phone button {
  display: flex;
  align-items: center;
  gap: 4px;
  padding-right: 10px;
  border-radius: 16px;
}

.phone button .icon {
  width: 1rem;
}

.phone input {
  flex: 1;
  width: 0;
  outline: 0;
}

.phone button:not([hidden]) + input {
  background: linear-gradient(var(--outline) 0 0) 0 50% / 1px 50% no-repeat;
}

.sheet {
  width: 100%;
  max-width: 480px;
  height: 92dvh;
  max-height: none;
  margin: auto auto 0;
  padding: 16px 16px 0;
  border: 1px solid var(--card-outline);
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  color: inherit;
}

.sheet[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.sheet::backdrop {
  background: #0009;
}

.sheet form {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.sheet h2 {
  font-size: 1.125rem;
}

.sheet ul {
  overflow-y: auto;
  overscroll-behavior: contain;
}

.sheet li button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 4px 12px;
  border-radius: 12px;
  outline-offset: -2px;
  text-align: left;
}

.sheet li button:is(:hover, :active, [aria-current='true']) {
  background: var(--tint);
}

.sheet li span {
  flex: none;
}

.sheet li span:nth-child(2) {
  flex: 1;
}

@media (min-width: 840px) {
  .sheet {
    height: min(640px, 92dvh);
    margin: auto;
    border-radius: 28px;
  }
}
