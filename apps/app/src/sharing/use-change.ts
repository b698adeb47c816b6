import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeSharingError } from './queries';

interface Change {
  run: (work: () => Promise<unknown>) => void;
  isBusy: boolean;
  error: string | null;
}

/** A call to the server from inside a sheet, which would hide a toast about its failure. */
export function useChange(): Change {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
  });
  return { run: mutate, isBusy: isPending, error: error && describeSharingError(t, error) };
}
