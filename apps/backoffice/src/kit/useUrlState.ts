import { useSearchParams } from 'react-router';

/** State that lives in the address, so that a filter survives a reload and the way back. */
export function useUrlState(
  name: string,
): [string | undefined, (value: string | null | undefined) => void] {
  const [params, setParams] = useSearchParams();
  function set(value: string | null | undefined): void {
    // Read afresh, so that two changes in one handler both hold.
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  }
  return [params.get(name) || undefined, set];
}
