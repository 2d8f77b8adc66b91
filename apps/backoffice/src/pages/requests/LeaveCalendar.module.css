.track {
  display: grid;
  grid-template-columns: repeat(var(--dates), minmax(22px, 1fr));
  row-gap: 2px;
}

.date {
  text-align: center;
  font-size: 11px;
  font-weight: 400;
  line-height: 1.3;
  border-radius: 4px;
}

.date[data-weekend] {
  color: var(--mantine-color-dimmed);
}

.date[data-today] {
  color: var(--mantine-color-green-light-color);
  background: var(--mantine-color-green-light);
  font-weight: 700;
}

.bar {
  min-width: 0;
  height: 26px;
  margin: 0 1px;
  padding: 0 4px;
  overflow: hidden;
  font-size: 12px;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
  border: 1px solid;
  border-radius: 4px;
  color: var(--mantine-color-green-light-color);
  background: var(--mantine-color-green-light);
}

.bar[data-status='pending'] {
  border-style: dashed;
  color: var(--mantine-color-orange-light-color);
  background: var(--mantine-color-orange-light);
}

.frame {
  max-height: max(360px, 100dvh - 280px);
  overflow: auto;
}
