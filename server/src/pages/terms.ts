import { FREE_CUSTOM_EXERCISES, FREE_HISTORY_DAYS } from '@rackmates/core/premium/gates';
import type { Page } from './page';

export const terms: Page = {
  path: '/terms',
  title: 'Terms',
  lead: 'Rackmates is a strength-training log that you can share with friends. By signing in you accept these terms.',
  sections: {
    'Your account': [
      'You must be at least 13, or older where the law of your country asks for that. Whoever can read your email can sign in as you, so keep that mailbox safe.',
    ],
    'Train with care': [
      'Rackmates records what you lift and suggests weights from your own history. It is not medical or coaching advice, and no record or rivalry is worth an injury.',
    ],
    'What you post': [
      'Your photos, captions, comments and messages stay yours. You allow us to store them and show them to the people you share them with, until you delete them.',
      'We have no tolerance for any of these:',
      [
        'Harassment, threats or hate.',
        'Sexual content, and anything that sexualises or endangers a child. We report the latter to the authorities.',
        'Violence, or encouraging self-harm.',
        'Spam, posing as someone else, or anything illegal.',
        'Photos of people who have not agreed to be in them.',
      ],
      'In the app you can report any post, comment, message or person, and block anyone. We read reports, remove what breaks these rules, and may suspend the account behind it. Write to us to appeal, or to raise a concern about a child’s safety.',
    ],
    Premium: [
      `Logging, records, your crew and export are free. Premium adds starting rivalries, splits, history past ${FREE_HISTORY_DAYS} days, and more than ${FREE_CUSTOM_EXERCISES} custom exercises.`,
      [
        'The App Store or Google Play charges you, monthly or yearly, at the price shown before you buy.',
        'It renews until you cancel it in your store account. Deleting the app or your account does not cancel it.',
        'After cancelling you keep Premium to the end of the period that you paid for. Refunds are the store’s to give, and end it sooner.',
        'One subscription serves one account. When it ends, nothing that you logged or built is deleted.',
      ],
    ],
    'The service': [
      'We work to keep Rackmates running and your training safe, but provide it as it is, as far as the law allows. Your rights as a consumer are not affected. You can export your training or delete your account at any time. The terms on this page are the ones in force.',
    ],
  },
};
