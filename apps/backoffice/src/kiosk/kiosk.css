:root {
  color-scheme: dark light;
  --page: #000;
  --text: #fff;
  --muted: #adadad;
  --field: #222;
  --good: #62c268;
  --warn: #ffa500;
  --bad: #f44;
  /* Everything is sized in rem, so a tablet shows the phone's layout, larger. */
  font:
    clamp(15px, 2.3vmin + 2px, 22px) / 1.4 'Noto Sans',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

@media (prefers-color-scheme: light) {
  :root {
    --page: #fff;
    --text: #000;
    --muted: #5c5c5c;
    --field: #f1f1f1;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  text-align: center;
  overflow-wrap: break-word;
  touch-action: manipulation;
}

main {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.25rem;
  min-height: 100vh;
  padding: 1rem 20px;
}

@media (orientation: landscape) {
  main {
    flex-direction: row;
    justify-content: space-evenly;
  }
}

@media (orientation: portrait) {
  [data-busy] header {
    display: none;
  }
}

h1 {
  font-size: 1.3rem;
}

.time {
  font-size: clamp(2.5rem, 9vw, 5.5rem);
  font-weight: 700;
  line-height: 1.1;
}

.time small {
  font-size: 1.1rem;
}

.muted,
dd {
  color: var(--muted);
}

.step {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.7rem;
  width: min(100%, 25rem);
}

.step > img,
.sign .disc {
  justify-self: center;
}

.sign {
  gap: 1rem;
  font-size: 1.2rem;
}

.sign h1 {
  font-size: 1.8rem;
}

button,
input {
  min-height: max(48px, 3.3rem);
  padding: 0 1rem;
  border: 0;
  border-radius: 10px;
  background: var(--field);
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

button:active {
  filter: invert(0.15);
}

button:disabled {
  opacity: 0.45;
}

:focus-visible {
  outline: 2px solid var(--good);
}

.step > button {
  border-radius: 3rem;
}

.main {
  background: var(--good);
  color: #000;
  font-size: 1.15rem;
  font-weight: 700;
}

.quiet {
  background: var(--page);
  color: var(--muted);
}

.step > label,
dl {
  display: grid;
  gap: 0.3rem;
  text-align: left;
}

input {
  width: 100%;
}

dl {
  gap: 0.6rem;
  font-size: 0.9rem;
}

dt {
  font-weight: 700;
}

.number {
  font-size: 1.9rem;
  letter-spacing: 0.12em;
  text-align: center;
}

.keys {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 0.5rem;
}

.keys button:not(.quiet) {
  font-size: 1.6rem;
}

.pair {
  display: flex;
  justify-content: space-between;
}

.problem,
.caution {
  padding: 0.5rem 0.8rem;
  border-left: 5px solid var(--bad);
  border-radius: 10px;
  background: var(--field);
  text-align: left;
}

.problem small {
  display: block;
  color: var(--muted);
}

.caution {
  border-color: var(--warn);
}

.disc {
  width: 6.5rem;
  height: 6.5rem;
  padding: 1.5rem;
  border-radius: 50%;
  color: #000;
}

.good {
  background: var(--good);
}

.warn {
  background: var(--warn);
}

.bad {
  background: var(--bad);
}

.viewfinder {
  position: relative;
  justify-self: center;
  width: min(100%, 40vh);
  aspect-ratio: 3 / 4;
  overflow: hidden;
  border-radius: 20px;
  background: var(--field);
}

.viewfinder video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  transform: scaleX(-1);
}

.viewfinder::after {
  content: '';
  position: absolute;
  inset: 12% 16%;
  border: 3px solid var(--good);
  border-radius: 50%;
  box-shadow: 0 0 0 100vmax #0007;
}

.viewfinder .disc {
  position: absolute;
  top: calc(50% - 1.75rem);
  z-index: 1;
  width: 3.5rem;
  height: 3.5rem;
  padding: 0.7rem;
}

.left {
  left: 0.4rem;
}

.right {
  right: 0.4rem;
}
