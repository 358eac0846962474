export const emailInputProps = {
  label: 'Work e-mail',
  placeholder: 'name@company.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'go',
} as const;
