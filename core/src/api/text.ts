import { z } from 'zod';

/** Text that a lifter typed. PostgreSQL cannot hold a NUL, and nobody means to type one. */
export const typedText = (max: number) =>
  z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .max(max, `Keep it to ${max} characters`);
