// Reading the store from a component.
import { useSelector } from 'react-redux';
import type { AppState } from './store';

export const useAppSelector = useSelector.withTypes<AppState>();
