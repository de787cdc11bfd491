import { deletionForm } from './deletionForm';
import type { Page } from './page';

export const deletion: Page = {
  path: '/delete-account',
  title: 'Delete your account',
  lead: 'Deleting your Rackmates account cannot be undone. To keep your training, export it first from Settings.',
  sections: {
    'Cancel Premium first': [
      'The App Store or Google Play goes on billing you until you cancel in your store account. We cannot do that for you.',
    ],
    'In the app': [
      'Open Profile, then Settings, then Delete account. It takes effect at once and signs you out everywhere. Without the app, use the form below.',
    ],
    'What is deleted': [
      [
        'Your profile, email address and settings.',
        'Every workout, set, record, custom exercise and split.',
        'Your photos, posts, comments, likes, cheers, messages and reports.',
        'Your friendships, and our record of your purchases.',
      ],
      'Backups that hold your data are gone within 30 days.',
    ],
    'What remains': [
      'A rivalry that has ended keeps its result for its other members, with your score under “Former member”. Any other phone that you used is signed out and keeps its own copy until you remove the app from it.',
    ],
  },
  form: deletionForm,
};
