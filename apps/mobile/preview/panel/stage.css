.stage {
  --accent: #62c268;
  --edge: #444;
  --muted: #b4b4b4;

  flex: 1;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  padding: 0 24px;
  background: #161616;
  color: #fff;
  color-scheme: dark;
  font:
    13px/1.4 NotoSans-Regular,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #050505;
  border-radius: 36px;
  box-shadow: 0 0 0 2px var(--edge);
  background: #000;
}

.panel {
  flex: 0 1 780px;
  max-height: 100vh;
  box-sizing: border-box;
  padding: 16px 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel h1,
.panel h2 {
  margin: 0;
  font: 22px NotoSans-Bold;
}

.panel h2 {
  font-size: 15px;
}

.panel p {
  margin: 4px 0 0;
  color: var(--muted);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 10px;
}

.panel button,
.panel a {
  margin-top: 10px;
  padding: 7px 14px;
  border: 1px solid var(--accent);
  border-radius: 99px;
  background: none;
  color: var(--accent);
  font: 13px NotoSans-Medium;
  text-decoration: none;
  cursor: pointer;
}

.panel button:hover,
.panel a:hover {
  background: #62c26822;
}

.groups {
  margin-top: 16px;
  columns: 340px;
  column-gap: 12px;
}

.group {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 10px;
  background: #272727;
  break-inside: avoid;
}

.group:focus,
.choice label:has(:focus-visible) {
  outline: 2px solid #fff;
}

.group .hint,
.group output:not(:empty) {
  display: block;
  margin-top: 10px;
}

.choice {
  display: flex;
  gap: 2px;
  min-width: 0;
  margin: 10px 0 0;
  padding: 0;
  border: 0;
}

.choice legend {
  padding: 0 0 4px;
  color: var(--muted);
}

.choice label {
  position: relative;
  flex: auto;
  padding: 7px 4px;
  border-radius: 4px;
  background: #101010;
  text-align: center;
}

.choice label:has(:checked) {
  background: var(--accent);
  color: #000;
}

.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.toggle {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 12px;
  cursor: pointer;
}

.toggle input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}
