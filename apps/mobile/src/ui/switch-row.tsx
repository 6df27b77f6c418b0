import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './list';
import { Switch } from './switch';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow {...rowProps} trailing={<Switch label={rowProps.title} isOn={isOn} onChange={onChange} />} />
  );
}
