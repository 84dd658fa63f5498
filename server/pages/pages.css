@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/assets/inter.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --accent: #d2400a;
  --on-accent: #ffffff;
  --accent-text: #b93808;
  --accent-tint: #fff1ea;
  --text: #17181c;
  --secondary: #5c6370;
  --page: #ffffff;
  --panel: #f4f5f7;
  --border: #e6e8eb;
  --success: #157a47;
  --success-tint: #e6f6ed;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #ff7a45;
    --on-accent: #1b0e07;
    --accent-text: #ff8f61;
    --accent-tint: #38221a;
    --text: #f3f4f6;
    --secondary: #a4aab4;
    --page: #141519;
    --panel: #1f2127;
    --border: #2e3138;
    --success: #4cc98a;
    --success-tint: #163126;
  }
}

body {
  max-width: 600px;
  margin: 0 auto;
  padding: 16px 20px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  margin: 20px 0 8px;
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  margin: 32px 0 12px;
  font-size: 1.25rem;
  scroll-margin-top: 20px;
}

a {
  color: var(--accent-text);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

ul {
  display: grid;
  gap: 8px;
  margin: 0;
  padding-left: 20px;
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
}

dt {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 700;
  line-height: 1.3;
}

dt .icon {
  padding: 9px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent-text);
}

dd {
  margin: 8px 0 0;
}

dd,
.lead {
  color: var(--secondary);
}

.brand,
.chips a,
footer a {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  text-decoration: none;
}

.brand {
  gap: 10px;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 800;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}

.chips a {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  color: var(--text);
  font-size: 0.875rem;
}

.chips.centered {
  justify-content: center;
}

:is(a, button, summary):active {
  opacity: 0.7;
}

.group {
  gap: 0;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 16px;
  list-style: none;
}

.group > * {
  padding: 14px 16px;
}

.group > * + * {
  border-top: 1px solid var(--border);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 28px;
  margin-top: 28px;
  font-size: 0.875rem;
}
