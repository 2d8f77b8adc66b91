/* The buttons stay in reach at the foot of a form that scrolls. */
:global(.mantine-Modal-body) .actions {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: 0 0 calc(-1 * var(--mantine-spacing-lg));
  padding: var(--mantine-spacing-xs) 0 var(--mantine-spacing-lg);
  background: var(--surface);
}

.content {
  border: 1px solid var(--edge);
  scroll-padding: 72px 0;
}
