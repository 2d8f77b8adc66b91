.frame {
  overflow: auto;
}

.frame th {
  background: var(--tile);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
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

/* Rows are plain elements, which draw several times faster than Mantine's. */
.frame tbody tr[data-index]:not(:last-child) {
  border-bottom: 1px solid var(--edge);
}

.frame td {
  padding: 8px var(--mantine-spacing-md);
}

.opener {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.opener:focus-visible {
  outline: 2px solid var(--mantine-color-green-text);
  outline-offset: 2px;
}

.name,
.details {
  display: block;
}

.name {
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

.details {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}
