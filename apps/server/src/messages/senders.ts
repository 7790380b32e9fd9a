/** The ways the server can reach a person. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}

/** An account has no phone number, so nothing implements this. */
export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}
