import { AddFriendsScreen } from '../../screens/crew/people/AddFriendsScreen';
import { BlockedPeopleScreen } from '../../screens/crew/people/BlockedPeopleScreen';
import { ContactsScreen } from '../../screens/crew/people/ContactsScreen';
import { FriendsScreen } from '../../screens/crew/people/FriendsScreen';
import { LifterScreen } from '../../screens/crew/lifter/LifterScreen';
import { PostDetailScreen } from '../../screens/crew/post/PostDetailScreen';
import { PostSelfieScreen } from '../../screens/crew/selfie/PostSelfieScreen';
import type { ScreenTable } from '../screenTable';

export type CrewParams = {
  AddFriends: undefined;
  Contacts: undefined;
  Friends: undefined;
  Lifter: { userId: string };
  PostDetail: { postId: string };
  /** `replaces` names a refused post, whose caption is carried over. */
  PostSelfie: { workoutId: string; replaces?: string };
  BlockedPeople: undefined;
};

export const crewScreens: ScreenTable<CrewParams> = {
  AddFriends: { path: 'friends/add', screen: () => AddFriendsScreen },
  Contacts: { path: 'friends/contacts', screen: () => ContactsScreen },
  Friends: { path: 'friends', screen: () => FriendsScreen },
  Lifter: { path: 'lifters/:userId', screen: () => LifterScreen },
  PostDetail: { path: 'posts/:postId', screen: () => PostDetailScreen },
  PostSelfie: {
    path: 'selfie/:workoutId',
    screen: () => PostSelfieScreen,
    // Dragging the photo must not swipe the screen away.
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  BlockedPeople: { path: 'blocked', screen: () => BlockedPeopleScreen },
};
