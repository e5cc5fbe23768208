export interface LegalDocument {
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}
