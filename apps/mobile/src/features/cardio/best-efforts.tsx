import {
  formatCardioResult,
  getCardioResultLabel,
  getVenueLabel,
  joinQuantity,
  RECORD_SCOPE_LABELS,
  RECORD_SCOPES,
  type RankedCardioResult,
} from '@tracker/core';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { IconCircle } from '../../ui/icon';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { DetailSection } from './detail-section';

const BADGE_LABELS = { alltime: 'Best', year: 'Year’s best', current: 'Current best' };

interface ResultsProps {
  results: readonly RankedCardioResult[];
}

function describeRank({ distanceM, value, scope, previousValue, allTimeValue }: RankedCardioResult): string {
  const formatValue = (otherValue: number): string =>
    joinQuantity(formatCardioResult({ distanceM, value: otherValue }));
  if (scope === null || previousValue === null)
    return value === allTimeValue ? 'Your best so far' : `All-time ${formatValue(allTimeValue)}`;
  const comparison =
    scope === 'alltime' ? `was ${formatValue(previousValue)}` : `all-time ${formatValue(allTimeValue)}`;
  return `${RECORD_SCOPE_LABELS[scope]} · ${comparison}`;
}

/** Names the longest effort among the records of the widest scope. */
export function BestEffortBadge({ results }: ResultsProps): ReactNode {
  const [record] = RECORD_SCOPES.flatMap(
    (scope) => results.findLast((result) => result.scope === scope) ?? [],
  );
  if (!record?.scope) return null;
  const label = `${BADGE_LABELS[record.scope]} ${getCardioResultLabel(record).toLowerCase()}`;
  return <Badge tone="record" icon={Trophy} label={label} />;
}

export function BestEfforts({ results }: ResultsProps): ReactNode {
  if (!results[0]) return null;
  return (
    <DetailSection title="Best efforts" detail={getVenueLabel(results[0])}>
      <DividedList>
        {[...results].reverse().map((result) => {
          const color = result.scope ? 'record' : 'textPrimary';
          return (
            <ListRow
              key={result.key}
              leading={
                <IconCircle
                  icon={result.scope ? Trophy : Timer}
                  color={color}
                  background={result.scope ? 'recordSubtle' : 'surfaceRaised'}
                />
              }
              title={getCardioResultLabel(result)}
              subtitle={describeRank(result)}
              trailing={<Quantity variant="title2" color={color} {...formatCardioResult(result)} />}
            />
          );
        })}
      </DividedList>
    </DetailSection>
  );
}
