import type { ReportReason } from '@api/generated/types.gen';

export const OFFLINE_MESSAGE = 'Community needs a connection.';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  abuse: 'Abuse or harassment',
  off_topic: 'Off topic',
  other: 'Something else',
};
