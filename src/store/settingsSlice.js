import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../domain/settings';

const STORAGE_KEY = 'settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsChanged: (_settings, action) => action.payload },
});

export const { settingsChanged } = settingsSlice.actions;

export const readStoredSettings = keyValueStorage => ({
  ...DEFAULT_SETTINGS,
  ...keyValueStorage.getItem(STORAGE_KEY),
});

/** Stores `changes` first, so that a failed write changes nothing. */
export const updateSettings =
  changes =>
  (dispatch, getState, { keyValueStorage }) => {
    const settings = { ...getState().settings, ...changes };
    keyValueStorage.setItem(STORAGE_KEY, settings);
    dispatch(settingsChanged(settings));
  };
