.report {
  gap: 12px;
  max-width: 840px;
  margin: auto;
  padding: clamp(24px, 6vw, 56px) 16px 24px;
}

.report-header {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-bottom: 4px;
}

.report-header > div {
  display: grid;
  gap: 3px;
}

.report-header h1 {
  font-size: clamp(1.375rem, 5vw, 2.25rem);
}

.report-header .eyebrow {
  color: var(--text-secondary);
}

.totals {
  padding: 20px 16px;
  background: radial-gradient(circle at 100% 90%, #ffffff0f 100px, #0000 101px), var(--brand);
  color: #ffffffe0;
}

.totals b {
  color: #fff;
  font-size: clamp(1.75rem, 6vw, 2.5rem);
}

.charts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
  gap: 12px;
}

.charts > :last-child:nth-child(odd) {
  grid-column: 1 / -1;
}

.chart {
  display: grid;
  align-content: start;
  gap: 14px;
}

.chart h2 {
  font-size: 1rem;
  font-weight: 700;
  letter-spacing: 0;
  line-height: 1.3;
}

.chart svg {
  width: 100%;
  fill: var(--primary);
}

.bars {
  display: grid;
  grid-template-columns: minmax(32%, max-content) minmax(32%, 1fr) minmax(1.5em, auto);
  align-items: center;
  gap: 12px;
  font-size: 0.9375rem;
}

.bars li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}

.bars b {
  text-align: right;
  white-space: nowrap;
}

.bar-track {
  fill: var(--surface-muted);
}

.columns {
  display: flex;
  gap: clamp(3px, 1.4vw, 12px);
  text-align: center;
}

.columns li {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 4px;
  font-size: 0.875rem;
  overflow-wrap: normal;
}

.columns span {
  font-size: clamp(0.6875rem, 3.2vw, 0.8125rem);
}

@media (min-width: 600px) {
  .report,
  .charts {
    gap: 16px;
  }
  .report .card {
    padding: 24px;
  }
  .report-header {
    gap: 20px;
  }
  .report .thumbnail {
    width: 128px;
  }
  .report .agent-contact {
    justify-content: start;
    text-align: start;
  }
}

@page {
  margin: 14mm;
}

@media print {
  html,
  body {
    min-height: 0;
    background: none;
    color-scheme: light;
    font-size: 14px;
  }
  .report {
    max-width: none;
    padding: 0;
    gap: 10px;
  }
  .report .card {
    padding: 14px 18px;
    border-color: var(--outline);
    border-radius: 14px;
    background: none;
    box-shadow: none;
    break-inside: avoid;
  }
  .charts {
    grid-template-columns: 1fr 1fr;
    gap: 10px;
  }
  .totals,
  .totals b {
    color: var(--text);
  }
  .report .button,
  .report .agent-actions {
    display: none;
  }
  .report .agent-contact {
    flex-direction: column;
    width: auto;
    text-align: right;
  }
}
