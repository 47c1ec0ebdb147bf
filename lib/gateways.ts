import type { Instant } from './time';

export type Clock = { now(): Instant };

export type Mail = {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
};

export type MailGateway = { send(mail: Mail): Promise<void> };

export type PushMessage = { title: string; body: string };

/** The app uses the first two methods, and the functions the last. */
export type PushGateway = {
  register(): Promise<string>;
  onReceive(handler: (message: PushMessage) => void): () => void;
  send(userId: string, title: string, body: string): Promise<void>;
};
