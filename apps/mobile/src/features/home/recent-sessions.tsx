import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useHistory } from '../../data/hooks';
import { TextButton } from '../../ui/button';
import { Column, DividedList, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SessionRow } from '../history/session-row';

const RECENT_SESSION_COUNT = 3;

export function RecentSessions(): ReactNode {
  const sessions = useHistory().sessions.slice(-RECENT_SESSION_COUNT).reverse();
  return (
    <Column style={{ marginTop: -8 }}>
      <Row justify="space-between">
        <Text role="heading" variant="headline">
          Recent
        </Text>
        <TextButton label="See all" size="small" onPress={() => router.navigate('/history')} />
      </Row>
      <DividedList>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </DividedList>
    </Column>
  );
}
