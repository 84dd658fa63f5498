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

.empty-state {
  padding: 16px 8px 0;
  text-align: center;
}

.empty-state .icon {
  padding: 20px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-size: 28px;
}

.empty-state h2 {
  margin: 8px 0 4px;
}

.empty-state p {
  max-width: 20rem;
  margin: 0 auto;
}

.total {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--accent-tint);
  font-weight: 600;
}

.total .icon {
  color: var(--accent-text);
  font-size: 40px;
}

.total strong {
  display: block;
  color: var(--accent-text);
  font-size: 2.5rem;
  font-weight: 800;
  line-height: 1.1;
}

.results h3,
.results p {
  margin: 0;
}

::placeholder,
.empty-state p,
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

summary .icon {
  color: var(--secondary);
}

[open] summary .icon {
  rotate: 180deg;
}

.count {
  flex: none;
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}

.cities {
  padding: 0 calc(1.15em + 12px) 16px 0;
}

.results h3 {
  font-size: 1rem;
}

.results p {
  font-size: 0.875rem;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  margin-top: 8px;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--panel);
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.badge.success {
  background: var(--success-tint);
  color: var(--success);
}
