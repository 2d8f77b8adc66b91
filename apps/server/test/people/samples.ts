export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n',
);
export const pdf = (name = 'ijazah.pdf', bytes = PDF) =>
  new File([bytes], name);
export const SCHOOLING = {
  level: 'S1',
  institution: 'Universitas Uji',
  major: 'Akuntansi',
  startYear: 2015,
  endYear: 2019,
};
