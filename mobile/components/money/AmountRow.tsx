// A line of a list whose whole width opens its amount's breakdown.
import type { ReactElement } from 'react';
import { Chevron, Row } from '@/components/ui/Card';
import { Amount, breakdownLabel } from './Amount';

interface AmountRowProps {
  title: string;
  detail?: string;
  cents: number;
  isPayment?: boolean;
  isMine?: boolean;
  onPress: () => void;
}

export function AmountRow({
  title,
  detail,
  cents,
  isPayment,
  isMine,
  onPress,
}: AmountRowProps): ReactElement {
  return (
    <Row
      title={title}
      detail={detail}
      label={breakdownLabel(title, cents, isPayment)}
      edge={isMine ? 'accent' : undefined}
      onPress={onPress}
      right={
        <>
          <Amount cents={cents} isPayment={isPayment} />
          <Chevron />
        </>
      }
    />
  );
}
