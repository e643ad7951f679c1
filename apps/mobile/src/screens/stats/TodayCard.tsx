import type { ReactElement } from 'react';
import { TodayRecap } from '../../components/stats/TodayRecap';
import { hasRecap } from '../../flows/stats';
import { useFromRecords } from '../../store/records';
import { useToday } from '../../store/today';
import { Card } from '../../ui/Card';

export function TodayCard({ sessionId }: { sessionId: string }): ReactElement | null {
  const today = useToday();
  const shown = useFromRecords(() => hasRecap(sessionId, today));
  return shown ? (
    <Card title="Today">
      <TodayRecap />
    </Card>
  ) : null;
}
