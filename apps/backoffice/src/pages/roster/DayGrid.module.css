.grid table :is(th, td) {
  padding: 4px 1px;
}

.grid table thead th {
  white-space: pre-line;
  line-height: 1.25;
  font-size: 11px;
}

.grid table :is(th, td):first-child {
  position: sticky;
  left: 0;
  min-width: 160px;
  max-width: 240px;
  padding-inline: 12px;
}

.grid table td:first-child {
  background: var(--surface);
}

.day {
  display: block;
  width: 100%;
  min-width: 24px;
  max-width: 120px;
  height: 30px;
  margin-inline: auto;
  padding: 0 2px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  font: inherit;
  font-size: 12px;
  font-weight: 500;
  white-space: nowrap;
  text-overflow: ellipsis;
  cursor: pointer;
}

.day:hover {
  outline: 1px solid currentcolor;
}

.day[data-marked] {
  box-shadow: inset 0 -3px var(--mantine-color-orange-6);
}
