import { z } from 'zod/v3';
import type { Instant } from './time';

export type Clock = { now(): Instant };

export const mailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  replyTo: z.string().optional(),
  unsubscribeUrl: z.string().optional(),
});
export type Mail = z.infer<typeof mailSchema>;

export type MailGateway = { send(mail: Mail): Promise<void> };

export type PushMessage = { title: string; body: string };

/** The app uses the first two methods, and the functions the last. */
export type PushGateway = {
  register(): Promise<string>;
  onReceive(handler: (message: PushMessage) => void): () => void;
  send(userId: string, title: string, body: string): Promise<void>;
};
