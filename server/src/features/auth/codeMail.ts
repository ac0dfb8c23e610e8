import { CODE_MINUTES, type Language } from '@exam-results/core/constants';
import type { Mail } from '../../adapters/mail';

/** Holds no name, and the code stays out of the subject, which relays log. */
export function codeMail(to: string, code: string, language: Language): Mail {
  return language === 'tr'
    ? {
        to,
        subject: 'Deneme Sonuçları giriş kodunuz',
        text: `Giriş kodunuz: ${code}\n\nKod ${CODE_MINUTES} dakika geçerlidir ve bir kez kullanılır. Kimseyle paylaşmayın.\nKodu siz istemediyseniz bu iletiyi yok sayabilirsiniz.\n`,
      }
    : {
        to,
        subject: 'Your Exam Results sign-in code',
        text: `Your sign-in code: ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. Do not share it with anyone.\nIf you did not ask for it, you can ignore this message.\n`,
      };
}
