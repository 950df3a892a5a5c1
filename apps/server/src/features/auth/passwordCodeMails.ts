import type { Language } from '@groundworks/domain/common/fields';
import type { CodePurpose } from '../../database/generatedTableTypes';

interface MailValues {
  name: string;
  email: string;
  companyName: string;
  code: string;
}

type MailComposer = (values: MailValues) => { subject: string; paragraphs: string[] };

export const passwordCodeMails: Record<CodePurpose, Record<Language, MailComposer>> = {
  invitation: {
    en: ({ name, email, companyName, code }) => ({
      subject: `${companyName} has invited you to Groundworks`,
      paragraphs: [
        `Hi ${name},`,
        `${companyName} has set up your account in the Groundworks app. Your code is:`,
        code,
        `Open the app, tap "I have a code", and enter ${email}, the code and a password of your choice.`,
        'The code works for 24 hours. After that, tap "Forgot password" to get a new one.',
      ],
    }),
    sv: ({ name, email, companyName, code }) => ({
      subject: `${companyName} har bjudit in dig till Groundworks`,
      paragraphs: [
        `Hej ${name}!`,
        `${companyName} har skapat ett konto åt dig i appen Groundworks. Din kod är:`,
        code,
        `Öppna appen, tryck på "Jag har en kod" och ange ${email}, koden och ett lösenord som du väljer själv.`,
        'Koden gäller i 24 timmar. Därefter trycker du på "Glömt lösenord" för att få en ny.',
      ],
    }),
  },
  password_reset: {
    en: ({ name, code }) => ({
      subject: 'Your code for a new Groundworks password',
      paragraphs: [
        `Hi ${name},`,
        'Enter this code in the Groundworks app to choose a new password:',
        code,
        "The code works for 15 minutes. If you didn't ask for it, ignore this e-mail. Your password stays the same.",
      ],
    }),
    sv: ({ name, code }) => ({
      subject: 'Din kod för nytt lösenord i Groundworks',
      paragraphs: [
        `Hej ${name}!`,
        'Ange den här koden i appen Groundworks för att välja ett nytt lösenord:',
        code,
        'Koden gäller i 15 minuter. Om du inte har bett om den kan du bortse från mejlet. Ditt lösenord ändras inte.',
      ],
    }),
  },
};
