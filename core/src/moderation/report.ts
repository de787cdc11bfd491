/** A `message` is a line in a rivalry's chat. */
export const REPORT_KINDS = ['post', 'comment', 'message', 'person'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_REASONS = ['harassment', 'sexual', 'violence', 'spam', 'impersonation', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
