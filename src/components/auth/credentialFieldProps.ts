const VERBATIM_TEXT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD_PROPS = {
  ...VERBATIM_TEXT_PROPS,
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers saved passwords only beside a 'username' field.
  textContentType: 'username',
} as const;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  ...VERBATIM_TEXT_PROPS,
  isSecure: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  autoComplete: 'new-password',
} as const;
