import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** On a short screen the running timer's words and buttons shrink, to leave room for the digits. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
