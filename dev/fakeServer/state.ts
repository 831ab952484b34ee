import type { WebSocket } from 'ws';

import type {
  Profile,
  PulledChanges,
  ReportReason,
  TableName,
} from '@api/generated/types.gen';

// Every time here is in milliseconds since the Unix epoch.

export type SyncedRecord<Table extends TableName = TableName> =
  PulledChanges[Table][number];

export type Account = {
  profile: Profile;
  /** Keyed by `table/id`. */
  records: Map<
    string,
    { table: TableName; record: SyncedRecord; revision: number }
  >;
  revision: number;
  checkpoints: string[];
  /** Keyed by recording id. */
  media: Map<string, Buffer>;
  /** The sequence number of each block, by blocked author. */
  blocks: Map<Account, number>;
};

export type StoredAuthSession = {
  account: Account;
  refresh: string;
  previousRefresh: string | null;
};

export type AccessToken = { authSession: StoredAuthSession; expiresAt: number };

export type LoginCode = {
  email: string;
  code: string;
  createdAt: number;
  remainingAttempts: number;
};

export type StoredReport = {
  reason: ReportReason;
  createdAt: number;
  sequence: number;
};

export type StoredPost = {
  id: string;
  threadId: string;
  author: Account | null;
  title: string | null;
  body: string;
  createdAt: number;
  sequence: number;
  isHidden: boolean;
  isDeleted: boolean;
  /** Open reports by reporter, oldest first. */
  reports: Map<Account, StoredReport>;
};

export type State = {
  /** Keyed by email address. */
  accounts: Map<string, Account>;
  loginCodes: LoginCode[];
  authSessions: Set<StoredAuthSession>;
  accessTokens: Map<string, AccessToken>;
  /** The value is null for a subscriber without a token. */
  subscribers: Map<WebSocket, AccessToken | null>;
  /** Oldest first. */
  posts: StoredPost[];
  /** Orders posts, reports and blocks made within one millisecond. */
  lastSequence: number;
};

export const createState = (): State => ({
  accounts: new Map(),
  loginCodes: [],
  authSessions: new Set(),
  accessTokens: new Map(),
  subscribers: new Map(),
  posts: [],
  lastSequence: 0,
});
