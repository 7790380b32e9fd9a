/** Everything the app can ask of the server. Calls reject with an ApiError. */
import type {
  AccountChanges,
  AppleRequest,
  ChangePasswordRequest,
  ChatReply,
  ChatRequest,
  CrashReport,
  Credentials,
  ExplainReply,
  ExplainRequest,
  ForgotPasswordRequest,
  PullReply,
  PushReply,
  ResetPasswordRequest,
  Session,
  SyncRow,
  User,
  VerifyEmailRequest,
} from '@surayomi/contract';

export interface ApiClient {
  // Calls that return a Session leave it to the caller to save it.
  register(credentials: Credentials): Promise<Session>;
  login(credentials: Credentials): Promise<Session>;
  /** A single-use nonce to hand, as it is, to Apple's sign-in sheet. */
  appleNonce(): Promise<string>;
  loginWithApple(request: AppleRequest): Promise<Session>;
  /** Takes the token, so that it can be called after the session is cleared. */
  logout(refreshToken: string): Promise<void>;
  /** Resolves alike whether or not the address has an account. */
  forgotPassword(request: ForgotPasswordRequest): Promise<void>;
  /** Ends every other session. */
  resetPassword(request: ResetPasswordRequest): Promise<Session>;

  account(): Promise<User>;
  updateAccount(changes: AccountChanges): Promise<User>;
  sendVerificationCode(): Promise<void>;
  verifyEmail(request: VerifyEmailRequest): Promise<User>;
  /** Ends every other session. */
  changePassword(request: ChangePasswordRequest): Promise<void>;
  /** The text of the JSON file, checked to be whole. Push first. */
  exportData(): Promise<string>;
  /** On success the session store reports the deletion, as it does on other devices. */
  deleteAccount(): Promise<void>;

  /** One result for each row, in order. */
  push(rows: SyncRow[], signal?: AbortSignal): Promise<PushReply>;
  /** An empty `since` starts from the beginning. May reject with `server_restored`. */
  pull(since: string, signal?: AbortSignal): Promise<PullReply>;
  /** Milliseconds to add to this device's clock; null until the server has answered once. */
  serverClockOffset(): number | null;

  explain(request: ExplainRequest, signal?: AbortSignal): Promise<ExplainReply>;
  chat(request: ChatRequest, signal?: AbortSignal): Promise<ChatReply>;

  /** Sent without a token. */
  sendDiagnostics(report: CrashReport): Promise<void>;
}
