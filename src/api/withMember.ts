import { where } from 'firebase/firestore';

/** The rules allow a list of shared documents only with this filter. */
export const withMember = (uid: string) => where('memberIds', 'array-contains', uid);
