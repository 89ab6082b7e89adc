import { watchMyClaims, watchMySeats, watchMySuggestions } from '../../api/curation';
import { useOwn } from '../common/useOwn';

export const useMySuggestions = () => useOwn(watchMySuggestions);
export const useMyClaims = () => useOwn(watchMyClaims);
export const useMySeats = () => useOwn(watchMySeats);
