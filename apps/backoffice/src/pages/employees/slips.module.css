.sheet {
  color: black;
}

.sheet .slip {
  display: inline-block;
  width: 50%;
  border-radius: 0;
  vertical-align: top;
  break-inside: avoid;
}

.slip {
  padding: 14px 16px;
  border: 1px dashed gray;
  border-radius: var(--mantine-radius-default);
  font-size: 13px;
}

.qr {
  float: right;
  width: 112px;
  margin: -4px -6px 0 4px;
}

.slip p {
  margin: 0;
}

.name {
  font-size: 17px;
  font-weight: 700;
}

.slip dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: baseline;
  gap: 0 12px;
  margin: 8px 0;
}

.slip dd {
  margin: 0;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.slip .code {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 0.08em;
}

.sheet .slip dl {
  grid-template-columns: minmax(0, 1fr);
}
