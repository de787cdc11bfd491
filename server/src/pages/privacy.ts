import type { Page } from './page';

export const privacy: Page = {
  path: '/privacy',
  title: 'Privacy Policy',
  lead: 'We keep what the app needs in order to work. There are no adverts, trackers or analytics in it, and we sell nothing about you.',
  sections: {
    'What we collect': [
      [
        'Contact info: your email address, to sign you in, and the name and handle that you choose.',
        'Fitness data: workouts, sets, notes, records, custom exercises, splits, settings, your time zone, and your body weight if you give it.',
        'User content: photos, captions, comments, likes, cheers, rivalry messages and reports, and who your friends are and whom you have blocked. Location and camera details are removed from photos.',
        'Purchases: your plan, its dates and state, and the store’s reference for it. We never see your card.',
        'Contacts, only when you ask to find friends: your phone sends a hash of each email address. We compare those with our lifters’ and keep none of them.',
      ],
      'To slow down abuse, we count requests by network address. Those counts last a day at most, and our request log names nobody.',
    ],
    'What stays on your phone': [
      'With your permission the app reads your calendar, to find the events that it added. Nothing from your calendar is sent to us. The app also keeps a copy of your training on the phone, so that it works offline.',
    ],
    'Who sees what': [
      [
        'Any lifter can find your name, handle, level and tier. Someone who has your email address can find you by it, unless you turn that off in Settings.',
        'Friends see your posts, when and what you are training, your week’s figures and your recent records.',
        'A comment or like is seen by everyone who can see that post.',
        'The members of a rivalry that you join see your score, your messages and a card for each workout, even if they are not your friends.',
        'No other lifter sees your email address, body weight, notes or purchases.',
      ],
    ],
    'Who else handles it': [
      'Our hosting provider stores the data, and our mail provider delivers your sign-in codes. Apple or Google take your payments and are given a random account number with each. We look at content when it is reported, and disclose data only where the law requires it.',
    ],
    'Your choices': [
      'We keep your data for as long as you have an account. In Settings you can correct your profile, export everything for free, and delete your account. You can also write to us about any of this, or complain to your data protection authority.',
    ],
  },
};
