import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import { persistStorage } from '../services/storage';
import { draftsSlice } from './drafts-slice';
import { keptSlice } from './kept-slice';
import { outboxSlice } from './outbox-slice';
import { preferencesSlice } from './preferences-slice';
import { sessionSlice } from './session-slice';

const reducer = combineReducers({
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  drafts: draftsSlice.reducer,
  outbox: outboxSlice.reducer,
  kept: keptSlice.reducer,
});
export type RootState = ReturnType<typeof reducer>;

export const store = configureStore({
  reducer: persistReducer(
    { key: 'attendance', storage: persistStorage },
    reducer,
  ),
  // redux-persist's own actions carry functions.
  middleware: defaults =>
    defaults({ serializableCheck: { ignoredActions: ['persist/PERSIST'] } }),
});

/** Resolves once the saved state is back in the store. */
export const storeRestored = new Promise<void>(resolve => {
  persistStore(store, null, resolve);
});

export const useStoreSelector = useSelector.withTypes<RootState>();
export const useStoreDispatch = useDispatch.withTypes<typeof store.dispatch>();
