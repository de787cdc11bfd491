import { ApiError } from '@rackmates/mobile/src/api/ApiError';

/** The status and refusal of a call that must fail. */
export async function refusalOf(call: Promise<unknown>) {
  try {
    await call;
  } catch (error) {
    if (error instanceof ApiError) return { status: error.status, ...error.refusal };
    throw error;
  }
  throw new Error('The call was accepted');
}
