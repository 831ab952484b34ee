import { useRecord } from '@hooks/useRecord';

/** Returns an empty string until the reed has loaded. */
export const useReedLabel = (reedId: string): string => {
  const query = useRecord('reeds', reedId);
  return query.status === 'ready' && query.data ? query.data.label : '';
};
