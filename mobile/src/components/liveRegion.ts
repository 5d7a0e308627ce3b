import type {ViewProps} from 'react-native';

/**
 * Makes TalkBack announce a view's text when it appears or changes. View flattening ignores
 * `aria-live`, so without `collapsable` the text would not be a child of the native view.
 */
export const LIVE_REGION_PROPS: Pick<ViewProps, 'aria-live' | 'collapsable'> = {
  'aria-live': 'polite',
  collapsable: false,
};
