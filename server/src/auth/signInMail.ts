import type { Locale } from '../locales.js';

interface MailTranslation {
  subject: string;
  instruction: string;
  /** States `CODE_LIFETIME_MINUTES`. The number is written out because it inflects the noun. */
  footer: string;
}

const TRANSLATIONS: Record<Locale, MailTranslation> = {
  en: {
    subject: 'Your Bankstick sign-in code',
    instruction: 'Enter this code in Bankstick to sign in:',
    footer: 'It works once, for 10 minutes. If you didn’t ask for it, you can ignore this e-mail.',
  },
  de: {
    subject: 'Dein Anmeldecode für Bankstick',
    instruction: 'Gib diesen Code in Bankstick ein, um dich anzumelden:',
    footer:
      'Er gilt einmalig für 10 Minuten. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  fr: {
    subject: 'Votre code de connexion Bankstick',
    instruction: 'Saisissez ce code dans Bankstick pour vous connecter :',
    footer:
      'Il est à usage unique et valable 10 minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
  nl: {
    subject: 'Je inlogcode voor Bankstick',
    instruction: 'Vul deze code in Bankstick in om in te loggen:',
    footer:
      'De code werkt één keer en is 10 minuten geldig. Heb je er niet om gevraagd? Dan kun je deze e-mail negeren.',
  },
  pl: {
    subject: 'Twój kod logowania do Bankstick',
    instruction: 'Wpisz ten kod w aplikacji Bankstick, aby się zalogować:',
    footer:
      'Kod jest jednorazowy i ważny przez 10 minut. Jeśli to nie Twoja prośba, zignoruj tę wiadomość.',
  },
  ro: {
    subject: 'Codul tău de conectare la Bankstick',
    instruction: 'Introdu acest cod în Bankstick pentru a te conecta:',
    footer:
      'Codul poate fi folosit o singură dată, timp de 10 minute. Dacă nu l-ai cerut, poți ignora acest e-mail.',
  },
};

export function buildSignInMail(code: string, locale: Locale): { subject: string; text: string } {
  const { subject, instruction, footer } = TRANSLATIONS[locale];
  return { subject, text: `${instruction}\n\n${code}\n\n${footer}\n` };
}
