import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Action } from './banner';
import { Button } from './button';
import { IconCircle } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  action?: Action;
}

export function EmptyState({ title, message, icon, illustration, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap={20} justify="center" style={icon && { flexGrow: 1, paddingVertical: 32 }}>
      <Column gap={16} align="center">
        {icon ? <IconCircle icon={icon} size={64} color="accent" background="accentSubtle" /> : illustration}
        <Column gap={8}>
          <Text role="heading" variant="title2" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
