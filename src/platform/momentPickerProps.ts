import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ClockTime, Day } from '../domain/days';

/** A control, drawn by its children, that opens the platform's own picker. */
export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Empty when nothing is chosen yet. */
  value: Day | ClockTime;
  latest?: Day;
  dark: boolean;
  onChange(value: Day | ClockTime): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
