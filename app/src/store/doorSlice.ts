import {createSlice} from '@reduxjs/toolkit';

export const doorSlice = createSlice({
  name: 'door',
  initialState: {},
  reducers: {},
});
