export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsGateway {
  /** `template` names the wording and its language, such as `code.gu`, for India's DLT registry. */
  send(sms: { to: string; template: string; text: string }): Promise<void>;
}
