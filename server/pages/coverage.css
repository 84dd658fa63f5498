.search {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
  margin: 24px 0;
}

.search label {
  grid-column: 1 / -1;
  font-size: 0.875rem;
  font-weight: 600;
}

.search input,
.search button {
  min-height: 56px;
  padding: 0 18px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  appearance: none;
}

.search input {
  background: var(--panel);
  color: var(--text);
}

.search button {
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}

.search button:active {
  transform: scale(0.97);
}

.total,
.panel {
  padding: 20px;
  border-radius: 16px;
  background: var(--panel);
}

.total {
  background: var(--accent-tint);
  font-weight: 600;
}

.total strong {
  display: block;
  color: var(--accent-text);
  font-size: 2.5rem;
  font-weight: 800;
  line-height: 1.1;
}

.panel > *,
.results h3,
.results p {
  margin: 0;
}

::placeholder,
.panel p,
.results p,
.count {
  color: var(--secondary);
}

.group details {
  padding-block: 0;
}

summary,
.cities li {
  display: flex;
  align-items: center;
  gap: 12px;
}

summary {
  min-height: 56px;
  font-weight: 700;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: '';
  flex: none;
  width: 7px;
  height: 7px;
  border: solid var(--secondary);
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

[open] summary::after {
  transform: translateY(2px) rotate(225deg);
}

.count {
  flex: none;
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}

.cities {
  padding: 0 21px 16px 0;
}

.results h3 {
  font-size: 1rem;
}

.results p {
  font-size: 0.875rem;
}

.badge {
  display: inline-block;
  margin-top: 8px;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--panel);
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.badge.good {
  background: var(--good-tint);
  color: var(--good);
}
