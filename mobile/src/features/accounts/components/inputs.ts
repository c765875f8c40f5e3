export const EMAIL_INPUT = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;
export const CURRENT_PASSWORD_INPUT = { ...SECRET, autoComplete: 'current-password' } as const;
export const NEW_PASSWORD_INPUT = {
  ...SECRET,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
} as const;

export const NAME_INPUT = {
  label: 'Display name',
  hint: 'Neighbors see this name.',
  autoComplete: 'name',
  autoCapitalize: 'words',
} as const;
export const ZIP_INPUT = { label: 'ZIP code', inputMode: 'numeric', autoComplete: 'postal-code' } as const;
