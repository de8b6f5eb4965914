import { useIsOffline } from './queries.ts';

/** Returns the `onSubmitEditing` handler for a field of a `SettingsForm`. It is inactive whenever the form's button is. */
export function useReturnKeySubmit(saving: { isPending: boolean }, submitForm: () => Promise<void>): () => void {
  const isOffline = useIsOffline();
  return () => {
    if (!isOffline && !saving.isPending) {
      void submitForm();
    }
  };
}
