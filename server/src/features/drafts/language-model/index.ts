export { createLanguageModel, type LanguageModel } from './client';
export type { Wording } from './wording';
