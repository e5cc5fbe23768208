export interface LicensedComponent {
  name: string;
  /** An SPDX expression. */
  licence: string;
  textIndex: number;
}

/** The contents of licences.json, which `npm run licences` writes. */
export interface LicenceList {
  components: LicensedComponent[];
  /** Many components share a text. Each line is a paragraph. */
  texts: string[];
}
