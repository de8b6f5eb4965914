import { useParams } from 'react-router';

/** Returns the `:id` of the current route, encoded so that it stays one segment of an API path. */
export function useRecordId(): string {
  return encodeURIComponent(useParams().id ?? '');
}
