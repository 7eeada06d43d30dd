@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-display: swap;
  src: url('/site-fonts/regular') format('truetype');
}
@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 700;
  font-display: swap;
  src: url('/site-fonts/bold') format('truetype');
}

:root {
  color-scheme: light dark;
  --background: #f3f5f4;
  --card: #ffffff;
  --border: #dde4e2;
  --text: #12302c;
  --muted: #526360;
  --primary: #0f766e;
  --primary-soft: #e0f2ef;
  --coin: #b45309;
  --coin-soft: #fef4e4;
  --header: #0b5650;
  --gold: #f5b83d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1514;
    --card: #18211f;
    --border: #2a3634;
    --text: #f1f5f4;
    --muted: #a3b3af;
    --primary: #4fd1be;
    --primary-soft: #153833;
    --coin: #f5b83d;
    --coin-soft: #382c12;
    --header: #0c3733;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.8 'IBM Plex Sans Arabic',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
  text-underline-offset: 0.25em;
}

header {
  position: relative;
  isolation: isolate;
  padding: 16px 20px 88px;
  background: var(--header);
  color: white;
  text-align: center;
}

.pattern {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  fill: none;
  stroke: white;
  opacity: 0.16;
  mask-image: radial-gradient(ellipse at center, transparent 25%, black 85%);
}

nav {
  display: flex;
  justify-content: flex-end;
  max-width: 1040px;
  margin-inline: auto;
}

nav a {
  padding: 8px 20px;
  border: 1px solid rgb(255 255 255 / 40%);
  border-radius: 999px;
  background: var(--header);
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

.logo {
  width: 120px;
  height: 120px;
  margin: 4px auto 20px;
  padding: 12px;
  border-radius: 32px;
  background: white;
  box-shadow: 0 12px 32px rgb(0 0 0 / 25%);
}

.logo > * {
  width: 100%;
  height: 100%;
  border-radius: 20px;
  object-fit: contain;
}

.tagline {
  color: var(--gold);
  font-weight: 700;
}

h1 {
  max-width: 860px;
  margin-inline: auto;
  font-size: clamp(1.75rem, 5vw, 3rem);
  line-height: 1.45;
}

.licence {
  width: fit-content;
  margin: 14px auto 0;
  padding: 4px 16px;
  border-radius: 999px;
  background: rgb(255 255 255 / 14%);
  font-size: 0.875rem;
}

main {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1080px;
  margin: -48px auto 0;
  padding-inline: 20px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}

.card {
  padding: clamp(20px, 3vw, 32px);
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 3px 10px rgb(6 35 31 / 5%);
}

h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
  font-size: 1.375rem;
}

h2::before {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 2px;
  background: var(--gold);
  rotate: 45deg;
}

.profile > * + * {
  margin-top: 12px;
}

.profile h3 {
  margin-top: 24px;
  color: var(--primary);
  font-size: 1.125rem;
}

.profile :is(ul, ol) {
  padding-inline-start: 22px;
}

.profile li::marker {
  color: var(--coin);
}

.profile blockquote {
  padding: 14px 20px;
  border-radius: 16px;
  background: var(--primary-soft);
}

.profile pre {
  white-space: pre-wrap;
}

.profile table {
  width: 100%;
  border-collapse: collapse;
}

.profile :is(th, td, hr) {
  padding: 6px;
  border: solid var(--border);
  border-width: 0 0 1px;
  text-align: start;
}

.rows {
  padding: 0;
  list-style: none;
}

.rows li {
  display: flex;
  align-items: center;
  gap: 14px;
  padding-block: 14px;
  line-height: 1.6;
}

.rows li + li {
  border-top: 1px solid var(--border);
}

.rows li:last-child {
  padding-bottom: 0;
}

.rows div {
  flex: 1;
}

.rows a {
  font-weight: 700;
  text-decoration: none;
}

a:hover {
  opacity: 0.8;
}

small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
}

time {
  white-space: nowrap;
}

.badge,
.download {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  height: 44px;
  border-radius: 14px;
  color: var(--primary);
}

.badge {
  background: var(--primary-soft);
}

.badge.decision {
  background: var(--coin-soft);
  color: var(--coin);
}

.download {
  border: 1px solid var(--border);
  font-size: 0.875rem;
}

.download span {
  display: none;
}

.icon {
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 36px 20px;
  color: var(--muted);
  font-size: 0.875rem;
}

footer svg {
  flex: none;
  width: 28px;
}

@media (min-width: 860px) {
  main {
    flex-direction: row;
    align-items: flex-start;
  }

  .column {
    flex: 1;
  }

  main > .card {
    flex: 0 0 340px;
  }

  .download {
    padding-inline: 14px;
  }

  .download span {
    display: inline;
  }
}
