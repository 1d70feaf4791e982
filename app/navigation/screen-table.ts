import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export type ScreenEntry = {
  /** The address in a browser and in links, without the leading slash. */
  path: string;
  title: ParseKeys;
  /** Reads its params with `useParams`. Wrap it in `onDemand` unless it is the first screen. */
  component: ComponentType;
  /** Turns query values back into params where they are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  options?: NativeStackNavigationOptions;
};

/** The screens of some routes. A stack opens on its first. */
export type ScreenTable<Routes = Record<string, unknown>> = Record<keyof Routes, ScreenEntry>;
