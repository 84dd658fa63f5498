export interface TextMessage {
  to: string;
  text: string;
}

export interface Mail extends TextMessage {
  subject: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmsSender {
  send(message: TextMessage): Promise<void>;
}
