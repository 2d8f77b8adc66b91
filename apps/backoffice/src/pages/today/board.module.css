.tile,
.count {
  border-radius: var(--mantine-radius-default);
}

.tile {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 1px solid var(--edge);
  background: var(--surface);
}

.count {
  min-width: 44px;
  padding: 6px 8px;
  border: 0;
  background: none;
  color: var(--mantine-color-dimmed);
  font: inherit;
  cursor: pointer;
}

.tile:hover,
.count:hover {
  background: var(--mantine-color-gray-light-hover);
}

.queues:empty {
  display: none;
}
