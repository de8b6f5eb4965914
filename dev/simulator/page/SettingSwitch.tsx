import { Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import { useAction } from './requests.ts';

interface SettingSwitchProps {
  label: string;
  /** Undefined while the setting loads. */
  isOn: boolean | undefined;
  saveSetting: (isOn: boolean) => Promise<unknown>;
}

export function SettingSwitch({ label, isOn = true, saveSetting }: SettingSwitchProps): ReactNode {
  const action = useAction(saveSetting);
  return <Switch label={label} checked={isOn} onChange={(event) => action.mutate(event.currentTarget.checked)} />;
}
