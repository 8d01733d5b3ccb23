/* Cards, tables, messages and empty states. */
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.card.flush {
  overflow: hidden;
  padding: 0;
}
.card.flush > header,
.card.flush > footer {
  padding: 16px 24px;
}
.card.flush > footer,
.card.flush > * + .table-scroll {
  border-top: 1px solid var(--border);
}

.neutral {
  background: var(--neutral-fill);
  color: var(--neutral-text);
}
.warning {
  background: var(--warning-fill);
  color: var(--warning-text);
}
.info {
  background: var(--info-fill);
  color: var(--info-text);
}
.error {
  background: var(--error-fill);
  color: var(--error-text);
}
.success {
  background: var(--success-fill);
  color: var(--success-text);
}
.chip {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 4px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.message {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 8px;
}
.message > .icon {
  margin-top: 2px;
}
.message > div {
  min-width: 0;
}
.message .checkbox {
  margin-bottom: -8px;
  font-weight: 600;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}
.tile.success {
  background: var(--success-fill);
  color: var(--success-text);
}
.tile.error {
  background: var(--error-fill);
  color: var(--error-text);
}
.identity {
  display: flex;
  align-items: center;
  gap: 12px;
}
.identity > div {
  min-width: 0;
  overflow-wrap: anywhere;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 24px;
  text-align: center;
}
.empty-state .tile {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 16px;
  font-size: 1.5rem;
}
.empty-state p {
  max-width: 32rem;
  color: var(--text-secondary);
  text-wrap: balance;
}
.empty-state .row,
.empty-state progress {
  justify-content: center;
  margin-top: 12px;
}

.steps {
  padding: 0;
  list-style: none;
}
.steps li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding: 16px 24px;
  border-top: 1px solid var(--border);
}
.steps li > div {
  flex: 1 1 12rem;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: 16px 32px;
}
.figures dd {
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.table-scroll {
  position: relative;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px;
  text-align: left;
}
thead th,
th[scope='rowgroup'] {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
th[scope='rowgroup'] {
  padding-block: 8px;
  background: var(--background);
}
tbody tr {
  border-top: 1px solid var(--border);
}
td .chip {
  margin-inline: 2px;
}
td select {
  min-width: 12rem;
}
td:has(> select) {
  width: 20rem;
  padding-block: 8px;
}
td:has(> .checkbox) {
  padding-block: 4px;
}
.number {
  text-align: right;
  font-variant-numeric: tabular-nums;
}
td:first-child {
  overflow-wrap: anywhere;
}
td.number,
time {
  white-space: nowrap;
}

/* The link in a row's first cell covers the whole row. */
.linked-row {
  position: relative;
}
.linked-row:hover {
  background: var(--primary-tint);
}
.linked-row a {
  color: var(--text);
  text-decoration: none;
}
.linked-row a::after {
  position: absolute;
  inset: 0;
  content: '';
}

@media (min-width: 768px) {
  tr > :first-child {
    padding-left: 24px;
  }
  tr > :last-child {
    padding-right: 24px;
  }
}

@media (max-width: 767px) {
  .figures {
    grid-template-columns: 1fr;
    gap: 8px;
  }
  .figures > div {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 12px;
  }
  .figures dd {
    font-size: 1rem;
  }
  .card:not(.flush, .empty-state),
  .card.flush > header,
  .card.flush > footer,
  .steps li {
    padding: 16px;
  }
  /* A row becomes a block: its first cell as the title, then one line for each labelled cell. */
  thead {
    display: none;
  }
  table,
  tbody,
  tr,
  th,
  td {
    display: block;
  }
  tbody:first-of-type tr:first-child {
    border-top: 0;
  }
  tbody tr {
    padding: 12px 16px;
  }
  tbody tr > :is(th, td) {
    padding: 2px 0;
  }
  tbody tr:has(> th) {
    padding-block: 4px;
    background: var(--background);
  }
  td:has(> select) {
    width: auto;
  }
  td[data-label] {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 16px;
    text-align: right;
  }
  td[data-label]::before {
    flex: none;
    color: var(--text-secondary);
    content: attr(data-label);
    font-size: 0.875rem;
  }
}
