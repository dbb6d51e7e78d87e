import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../domain/settings';

const STORAGE_KEY = 'settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsChanged: (_settings, action) => action.payload },
});

const { settingsChanged } = settingsSlice.actions;

export const readStoredSettings = keyValueStorage => {
  const storedSettings = keyValueStorage.getItem(STORAGE_KEY) ?? {};
  return {
    ...DEFAULT_SETTINGS,
    ...storedSettings,
    focus: { ...DEFAULT_SETTINGS.focus, ...storedSettings.focus },
  };
};

/** Stores `changes` first, so that a failed write changes nothing. */
export const updateSettings =
  changes =>
  (dispatch, getState, { keyValueStorage }) => {
    const settings = { ...getState().settings, ...changes };
    keyValueStorage.setItem(STORAGE_KEY, settings);
    dispatch(settingsChanged(settings));
  };
