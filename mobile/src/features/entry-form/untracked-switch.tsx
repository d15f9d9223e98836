import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../ui/list';
import { SwitchRow } from '../../ui/switch-row';
import type { EntryFormValues } from './entry-form-values';

export function UntrackedSwitch(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController<EntryFormValues, 'isUntracked'>({ name: 'isUntracked' }).field;
  return (
    <ListGroup>
      <SwitchRow
        title={t('entry.untracked')}
        subtitle={t('entry.untrackedHint')}
        isOn={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}
