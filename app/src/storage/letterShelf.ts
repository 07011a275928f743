import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Shelf } from './shelf';

const MOST_CHARACTERS = 60_000_000;

/** Letters and pictures, by the id of their notice. */
export const letterShelf = new Shelf(
  createAsyncStorage('letters'),
  MOST_CHARACTERS,
);
