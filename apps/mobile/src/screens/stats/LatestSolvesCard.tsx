import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { useSessionSolves } from '../../store/records';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SolveRow } from './SolveRow';

const LATEST_SOLVES = 5;

export function LatestSolvesCard({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { solves } = useSessionSolves(sessionId);
  return (
    <Card title="Latest solves">
      <View>
        {solves
          .slice(-LATEST_SOLVES)
          .reverse()
          .map((solve, back) => (
            <SolveRow key={solve.id} solve={solve} number={solves.length - back} />
          ))}
      </View>
      <Button label="All solves" onPress={() => navigation.navigate('SolveList', { sessionId })} />
    </Card>
  );
}
