import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ownerChanged } from '../slices/session';

/** Which favorite's sheet is open. One sheet serves every screen that has a Save control. */
export const openFavoriteSlice = createSlice({
  name: 'openFavorite',
  initialState: null as string | null,
  reducers: {
    favoriteOpened: (_state, { payload: productId }: PayloadAction<string>) => productId,
    favoriteClosed: () => null,
  },
  extraReducers: (builder) => builder.addCase(ownerChanged, () => null),
});

export const { favoriteOpened, favoriteClosed } = openFavoriteSlice.actions;
