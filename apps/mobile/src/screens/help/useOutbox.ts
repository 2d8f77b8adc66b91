import type { Outbox } from '@attendance/client';
import { outboxChanged } from '../../redux/outbox-slice';
import { store, useStoreSelector } from '../../redux/store';

/** Keeps unsent messages in the saved state, so that they outlive a restart. */
export function useOutbox(thread = 'own'): Outbox {
  return {
    messages: useStoreSelector(state => state.outbox[thread]) ?? [],
    change(edit) {
      const messages = edit(store.getState().outbox[thread] ?? []);
      store.dispatch(outboxChanged({ thread, messages }));
    },
  };
}
