// Room for a figure that every score changes. A phone lays it out as it stands, and lets large text grow.
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

export interface SizedBoxProps {
  width: DimensionValue;
  height: number;
  children: ReactNode;
}

export const SizedBox = ({ children }: SizedBoxProps): ReactNode => children;
