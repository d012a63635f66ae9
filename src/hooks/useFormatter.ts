import { createSelector } from '@reduxjs/toolkit';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useAppSelector } from '../store/hooks';
import { selectLocale } from '../store/slices/deviceSlice';

const selectFormatter = createSelector([selectLocale], createFormatter);

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
