/* The app's theme tokens, element defaults and the page layout. */
:root {
  color-scheme: light dark;
  --background: #fafbfc;
  --surface: #ffffff;
  --surface-muted: #efeff4;
  --primary-tint: #eff0fe;
  --text: #2d3748;
  --text-secondary: #616e83;
  --primary: #5558f0;
  --on-primary: #ffffff;
  --negative: #d90c2f;
  --border: #e2e8f0;
  --input-border: #788ca6;
  --neutral-text: #4a5568;
  --neutral-fill: #edf0f5;
  --warning-text: #8a5805;
  --warning-fill: #fef3c7;
  --info-text: #4338ca;
  --info-fill: #e0e7ff;
  --error-text: #be123c;
  --error-fill: #ffe4e8;
  --success-text: #0a7350;
  --success-fill: #d1fae5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f131c;
    --surface: #1a202c;
    --surface-muted: #252d3d;
    --primary-tint: #272b52;
    --text: #e8ecf3;
    --text-secondary: #a0aec0;
    --primary: #929cf9;
    --on-primary: #0f131c;
    --negative: #fb7185;
    --border: #2d3748;
    --input-border: #718096;
    --neutral-text: #cbd5e0;
    --neutral-fill: #2d3748;
    --warning-text: #fcd34d;
    --warning-fill: #42330f;
    --info-text: #bcc5fd;
    --info-fill: #2e3168;
    --error-text: #fda4af;
    --error-fill: #4c1d2a;
    --success-text: #6ee7b7;
    --success-fill: #113d30;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.3;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 500;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
}
.icon {
  width: 1.25em;
  height: 1.25em;
  flex: none;
  fill: currentColor;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.top-bar {
  background: var(--surface);
  border-bottom: 1px solid var(--border);
}
.top-bar > div,
main {
  max-width: 1080px;
  margin: 0 auto;
  padding: 0 24px;
}
.top-bar > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 32px;
}
.top-bar form {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-left: auto;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 700;
}
.brand:hover {
  text-decoration: none;
}
.tabs {
  display: flex;
  gap: 24px;
  overflow-x: auto;
}
.tabs a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  outline-offset: -2px;
  border-block: 2px solid transparent;
  color: var(--text-secondary);
  white-space: nowrap;
}
.tabs a:hover {
  color: var(--text);
  text-decoration: none;
}
.tabs a[aria-current] {
  border-bottom-color: var(--primary);
  color: var(--primary);
}
.top-bar .tabs {
  align-self: stretch;
}
main > .tabs {
  margin-top: -12px;
  box-shadow: inset 0 -1px var(--border);
}

main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  align-content: start;
}
main {
  padding-block: 32px 48px;
}
main.narrow {
  max-width: 688px;
}
main.centered {
  max-width: 448px;
  min-height: 100dvh;
  align-content: center;
}
main.centered > header {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
}
main.centered > header img {
  margin-bottom: 8px;
}
main.centered > p {
  text-align: center;
}
.stack.compact {
  gap: 16px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.row.spread {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
  gap: 16px;
  align-items: start;
}
.columns.fixed {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr));
}
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  margin: -16px 0 -4px -4px;
  font-size: 0.875rem;
}

@media (max-width: 767px) {
  .top-bar > div,
  main {
    padding-inline: 16px;
  }
  main {
    padding-top: 24px;
  }
  .tabs {
    gap: 16px;
  }
  main > .tabs {
    justify-content: space-between;
    gap: 8px;
    font-size: 0.875rem;
  }
  .top-bar .tabs {
    order: 1;
    width: 100%;
  }
  .top-bar .tabs .icon,
  .wide-only {
    display: none;
  }
}
