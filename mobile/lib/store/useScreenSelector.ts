// Reading the store from a screen. One that stays mounted under the next keeps what it last showed, so that
// it costs a tap nothing.
import { useIsFocused } from 'expo-router';
import { shallowEqual } from 'react-redux';
import type { AppState } from './store';
import { useAppSelector } from './useAppSelector';

const unchanged = (): boolean => true;

export const useScreenSelector = <Selected>(select: (state: AppState) => Selected): Selected =>
  useAppSelector(select, useIsFocused() ? shallowEqual : unchanged);
