import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { column, space } from '../../theme';

/** The page's margins, for a list's `contentContainerStyle`. */
export const pageContent = { ...column, paddingHorizontal: space.lg, paddingBottom: space.xl };

export const spacedContent = { ...pageContent, flexGrow: 1, gap: space.md };

export function Scroll({ contentContainerStyle, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      // A page with no control on it must still be scrollable from a keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[spacedContent, contentContainerStyle]}
      {...rest}
    />
  );
}
