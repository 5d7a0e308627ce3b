import {
  useAsyncAction,
  type AsyncAction,
} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {updateSettings} from '@bhunadi/mobile/src/model/settings/settingsActions';
import type {Settings} from '@bhunadi/mobile/src/model/settings/settingsSlice';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

export const useSettingsUpdate = (): AsyncAction<[Partial<Settings>]> => {
  const dispatch = useAppDispatch();
  return useAsyncAction(settings => dispatch(updateSettings(settings)));
};
