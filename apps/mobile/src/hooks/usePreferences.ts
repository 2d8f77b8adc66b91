import {
  preferencesChanged,
  type Preferences,
} from '../redux/preferences-slice';
import { useStoreDispatch, useStoreSelector } from '../redux/store';

export function usePreferences(): [
  Preferences,
  (change: Partial<Preferences>) => void,
] {
  const dispatch = useStoreDispatch();
  return [
    useStoreSelector(state => state.preferences),
    change => void dispatch(preferencesChanged(change)),
  ];
}
