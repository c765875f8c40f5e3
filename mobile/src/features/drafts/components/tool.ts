/** The sheets that a card can open. */
export type Tool = 'more' | 'name' | 'another' | 'edit' | 'recipe' | 'permit' | 'crop' | 'merge';
