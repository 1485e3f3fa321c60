.property {
  max-width: 1168px;
  margin: auto;
  padding-bottom: 24px;
}

.property-details {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px;
}

.price-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.price {
  font-size: clamp(1.625rem, 8.2vw, 2rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.unlisted {
  font-size: 1.375rem;
}

.property h1 {
  margin-top: 4px;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 0;
  line-height: 1.3;
}

.property h2 {
  font-size: 1.125rem;
}

.next-open-house {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 14px;
}

.next-open-house .button {
  grid-column: 1 / -1;
}

.property-description {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 8px 4px;
}

/* On a phone the description sits between the open house and the agent. */
.property-contact {
  display: contents;
}

.property .agent-card {
  order: 1;
}

@media (min-width: 840px) {
  .property {
    padding: 24px;
  }
  .property-details {
    display: grid;
    grid-template: auto 1fr / 1fr 360px;
    gap: 24px 48px;
    padding: 28px 0;
  }
  .property-contact {
    position: sticky;
    top: 24px;
    display: grid;
    grid-area: 1 / 2 / 3;
    align-self: start;
    gap: 16px;
  }
  .price-row {
    justify-content: start;
    gap: 16px;
  }
  .price {
    font-size: 2.5rem;
  }
  .unlisted {
    font-size: 2rem;
  }
  .property h1,
  .property-description h2 {
    font-size: 1.375rem;
  }
  .property .figures {
    padding: 20px 24px;
  }
  .property-description {
    font-size: 1.0625rem;
  }
}
