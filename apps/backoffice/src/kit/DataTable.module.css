.frame {
  overflow: auto;
}

.frame th {
  background: var(--tile);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  white-space: nowrap;
}

.frame tr[data-opens] {
  cursor: pointer;
}

.frame tr[data-opens]:hover {
  background: var(--tile);
}

.frame tbody tr[aria-current='true'] {
  background: var(--mantine-color-green-light);
}
