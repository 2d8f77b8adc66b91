.chart {
  display: grid;
  grid-template-columns: fit-content(30%) 1fr auto;
  align-items: center;
  gap: 4px 12px;
}
