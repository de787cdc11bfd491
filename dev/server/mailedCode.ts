import { CODE_LENGTH } from '@rackmates/core/auth/contract';

export function codeIn(text = ''): string {
  const code = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(text)?.[0];
  if (!code) throw new Error('No sign-in code has arrived');
  return code;
}
