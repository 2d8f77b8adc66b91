.roster table {
  table-layout: fixed;
  min-width: calc(150px + var(--days) * 56px);
}

.cell {
  display: grid;
  align-content: center;
  width: 100%;
  height: 44px;
  padding: 0 1px;
  border: 1px solid transparent;
  border-radius: 5px;
  background: none padding-box;
  color: var(--mantine-color-dimmed);
  font: inherit;
  font-size: 12px;
  line-height: 15px;
  cursor: pointer;
}

.cell > * {
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

.cell small {
  font-size: 10px;
  font-weight: 400;
}

.cell:hover {
  outline: 1px solid currentcolor;
  outline-offset: -1px;
}

.cell[data-shift] {
  background-color: color-mix(in srgb, var(--shift) 12%, transparent);
  color: var(--mantine-color-text);
}

.cell[data-shift='assigned'] {
  background-color: color-mix(in srgb, var(--shift) 38%, transparent);
  font-weight: 500;
}

.cell[data-leave='approved'] {
  background: repeating-linear-gradient(
      135deg,
      var(--edge) 0 2px,
      transparent 2px 7px
    )
    padding-box;
  color: var(--mantine-color-text);
  font-weight: 700;
}

.cell[data-leave='pending'] {
  border: 1px dashed var(--mantine-color-orange-text);
}

.cell[data-holiday] {
  box-shadow: inset 0 2px var(--mantine-color-red-4);
}

.cell[data-fixed] {
  cursor: default;
}

.swatch {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 3px;
  background: var(--shift);
}

@media (max-width: 47.99em) {
  .roster table {
    min-width: 0;
  }

  .roster table tr :is(th, td):first-child {
    width: 92px;
    min-width: 0;
    padding-inline: 5px 0;
    font-size: 11px;
  }

  .roster tr td:first-child label {
    padding-inline-start: 7px;
  }

  .roster tr td:first-child label span:first-child {
    max-height: 42px;
    font-size: 11px;
    line-height: 14px;
    white-space: normal;
    overflow-wrap: normal;
  }

  .roster tr td:first-child label span + span {
    display: none;
  }
}

.paper {
  color: black;
}

.paper h1 {
  margin: 0 0 8px;
  font-size: 16px;
}

.paper table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  line-height: 1.25;
  print-color-adjust: exact;
}

.paper :is(th, td) {
  padding: 0.15em 0.3em;
  overflow: hidden;
  border: 1px solid gray;
  text-align: center;
  white-space: nowrap;
  text-overflow: ellipsis;
}

.paper td {
  background: color-mix(in srgb, var(--shift, white) 25%, white);
}

.paper th:first-child {
  width: 23%;
  text-align: left;
}

.paper p {
  margin: 6px 0 0;
  font-size: 9px;
}
