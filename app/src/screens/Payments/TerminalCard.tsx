import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetOwnTerminalMutation} from '../../api/payments';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {ConfirmChangeSheet} from './ConfirmChangeSheet';

type Props = {isOn: boolean};

export const TerminalCard = ({isOn}: Props) => {
  const {t} = useTranslation();
  const [wanted, setWanted] = useState<boolean | null>(null);
  const [setOwnTerminal] = useSetOwnTerminalMutation();
  return (
    <Card title={t('payments.terminal.title')}>
      <Text variant="small" tone="secondary">
        {t('payments.terminal.about')}
      </Text>
      <SwitchRow
        label={t('payments.terminal.use')}
        value={isOn}
        onChange={setWanted}
      />
      {wanted !== null && (
        <ConfirmChangeSheet
          change={wanted ? 'terminalOn' : 'terminalOff'}
          onConfirm={password =>
            setOwnTerminal({body: {enabled: wanted, password}}).unwrap()
          }
          onClose={() => setWanted(null)}
        />
      )}
    </Card>
  );
};
