import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

type AllParams = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

interface ScreenEntry<Props> {
  /** The screen's link. */
  path: string;
  /** A function, so that the screen's code is first run when it opens and not at launch. */
  screen: () => ComponentType<Props>;
  options?: NativeStackNavigationOptions;
}

export type ScreenTable<Params> = {
  [Name in keyof Params & keyof AllParams]: ScreenEntry<ScreenProps<Name>>;
};
