import type { Language } from '../catalog';

export type Operator = { operatorName: string; supportEmail: string };

/** Plain text, so that the app and the `web` function can each render it. */
export type LegalDocument = {
  title: string;
  sections: { heading: string; paragraphs: string[] }[];
};

export type LegalTranslations = Record<Language, (operator: Operator) => LegalDocument>;
