body {
  background: var(--page);
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

.print-only {
  display: none;
}

@media print {
  body {
    background: white;
  }

  /* Something that is meant for paper is all that gets printed. */
  .no-print,
  body:has(> .print-only) > :not(.print-only) {
    display: none !important;
  }

  .print-only {
    display: block;
  }
}

/* An empty box must stand out from the page by 3:1. */
.mantine-Checkbox-input:not(:checked, :disabled, [data-error]),
.mantine-Radio-radio:not(:checked, :disabled) {
  border-color: var(--mantine-color-placeholder);
}
