import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/**
 * Makes a screen's `goBack` and `replace` act on that screen. The stock router takes whichever is
 * on top, which after a slow server call can be another invite, or the tabs themselves.
 */
export function ownScreenRouter<State extends NavigationState, Action extends NavigationAction>(
  stock: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const leaves = action.type === 'GO_BACK' || action.type === 'REPLACE';
      if (!leaves || !action.source) return stock.getStateForAction(state, action, options);
      return state.routes.some(({ key }) => key === action.source)
        ? stock.getStateForAction(state, { ...action, target: state.key }, options)
        : state;
    },
  };
}
