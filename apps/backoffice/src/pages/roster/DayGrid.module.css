.grid table :is(th, td) {
  padding: 4px 0;
}

.grid table thead th {
  white-space: pre-line;
  line-height: 1.25;
  font-size: 11px;
}

.grid table :is(th, td):first-child {
  position: sticky;
  left: 0;
  min-width: 150px;
  max-width: 150px;
  padding-inline: 12px 4px;
}

.grid table td:first-child {
  background: var(--surface);
}

.grid td:first-child :is(div, span) {
  min-width: 0;
}

.grid td:first-child span {
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

.day {
  display: block;
  width: 100%;
  min-width: 24px;
  max-width: 120px;
  height: 30px;
  margin-inline: auto;
  padding: 0;
  overflow: hidden;
  border: 1px solid transparent;
  background-clip: padding-box;
  border-radius: 4px;
  font: inherit;
  font-size: 12px;
  font-weight: 500;
  line-height: 14px;
  text-overflow: ellipsis;
  cursor: pointer;
}

.day:hover {
  outline: 1px solid currentcolor;
}

.day[data-marked] {
  box-shadow: inset 0 -3px var(--mantine-color-orange-6);
}
