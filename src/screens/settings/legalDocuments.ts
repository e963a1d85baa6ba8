import { FREE_LIMITS } from '../../domain/freeLimits';
import { APPROXIMATION_NOTE, INDEPENDENCE_NOTE } from '../../domain/notices';

interface LegalDocument {
  readonly title: string;
  /** Paragraphs by heading. */
  readonly sections: Readonly<Record<string, string>>;
}

export const LEGAL_DOCUMENTS: Readonly<Record<'privacy' | 'terms', LegalDocument>> = {
  privacy: {
    title: 'Privacy',
    sections: {
      'Nothing is collected':
        'Skeinery has no account, no ads, no analytics and no tracking. Your threads and projects are stored on your phone, and we never see them.',
      Photos:
        'A photo that you choose is read on your phone. It is never uploaded, its temporary copies are deleted at once, and only the color that you sample is kept.',
      Purchases:
        'Apple or Google handles payment under its own privacy policy. Skeinery asks the store whether you have Pro and remembers the answer, so that Pro works offline. That is its only outside contact.',
      'Backups and exports':
        'Your phone’s own system backup, such as iCloud or Google’s, includes Skeinery’s records if you have it turned on. A file that you export goes only where you send it.',
      'Deleting your data':
        '“Delete all data” in Settings removes every thread and project. Uninstalling Skeinery removes everything that it stored on your phone.',
    },
  },
  terms: {
    title: 'Terms',
    sections: {
      'Free and Pro': `Free holds ${FREE_LIMITS.threads} threads and ${FREE_LIMITS.projects} projects. Pro removes those limits and adds photo sampling and PDF and CSV export. If Pro ends, you can still view, edit and export all of your records as JSON.`,
      Subscriptions:
        'Monthly and Yearly are charged to your store account at the price that the store shows. They renew automatically unless you cancel at least 24 hours before the period ends. A free trial becomes a paid subscription unless you cancel it in the same way. Cancel in Manage subscription.',
      Lifetime:
        'Lifetime is one payment and never renews. Buying it does not end a subscription, so cancel that yourself.',
      'Refunds and license':
        'The store that you bought from handles refunds, and its standard license terms apply to your use of Skeinery.',
      'Colors and estimates': `${APPROXIMATION_NOTE} Skein counts from stitches are estimates, and your own stitching may use more.`,
      'Your records':
        'Your records are yours. We hold no copy and cannot recover them, so export a backup now and then.',
      Brands: INDEPENDENCE_NOTE,
    },
  },
};
