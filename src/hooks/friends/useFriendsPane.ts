import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFriends } from '../../context/FriendsContext';
import { useKeptCodes } from './useKeptCodes';

export type Pane = 'inbox' | 'friends' | 'groups';

/** Which list the Friends tab shows. Until the user chooses, it is the inbox if anything waits. */
export function useFriendsPane() {
  const waiting = useFriends().waiting + useKeptCodes().codes.length;
  const focused = useIsFocused();
  const [chosen, setChosen] = useState<Pane>();
  /** Present while the user is searching. */
  const [query, setQuery] = useState<string>();

  // Whoever comes for the badge must find the inbox, but no list changes under a finger.
  const [waitingBefore, setWaitingBefore] = useState(waiting);
  if (waiting !== waitingBefore) {
    setWaitingBefore(waiting);
    if (waiting > waitingBefore && !focused) {
      setChosen(undefined);
      setQuery(undefined);
    }
  }

  return {
    pane: chosen ?? (waiting > 0 ? 'inbox' : 'friends'),
    waiting,
    query,
    choose(pane: Pane) {
      Keyboard.dismiss();
      setChosen(pane);
      setQuery(undefined);
    },
    search(text: string) {
      setChosen('friends');
      setQuery(text);
    },
  };
}
