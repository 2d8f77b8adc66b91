.order {
  padding: 8mm;
  color: black;
  background: white;
  font-size: 11pt;
}

.order h1 {
  margin: 0;
  font-size: 18pt;
}

.order dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 1mm 6mm;
}

.order dd {
  margin: 0;
  font-weight: 700;
}

.order table {
  width: 100%;
  border-collapse: collapse;
}

.order tr,
.signers {
  break-inside: avoid;
}

.order th,
.order td {
  padding: 2.5mm 2mm;
  border: 1px solid;
  text-align: left;
}

.signature {
  width: 40mm;
}

.signers {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20mm;
  margin-top: 6mm;
}

.signers p + p {
  margin-top: 22mm;
  border-top: 1px solid;
}
