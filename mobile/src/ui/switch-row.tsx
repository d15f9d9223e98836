import type { ReactElement } from 'react';
import type { IconStyle } from './icon';
import { ListRow } from './list';
import { usePlatformControls, type SwitchProps } from './platform-controls';

interface SwitchRowProps extends Omit<SwitchProps, 'label'> {
  title: string;
  subtitle?: string;
  iconStyle?: IconStyle;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { Switch } = usePlatformControls();
  return (
    <ListRow {...rowProps} control={<Switch label={rowProps.title} isOn={isOn} onChange={onChange} />} />
  );
}
