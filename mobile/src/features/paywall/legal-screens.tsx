import { noop } from 'es-toolkit/function';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScreen } from '../../components/stack-screen';
import { TRIAL_DAY_COUNT } from '../../domain/store-products';
import { useServices } from '../../hooks/use-services';
import { Card, CardHeader } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';

function LegalScreen({ documentKey }: { documentKey: 'terms' | 'privacyPolicy' }): ReactElement {
  const { t } = useTranslation();
  const { contactEmail, device } = useServices();
  const sections = t(`plus.${documentKey}.sections`, { returnObjects: true, dayCount: TRIAL_DAY_COUNT });
  return (
    <SheetScreen title={t(`plus.${documentKey}.title`)}>
      {Object.values(sections).map(({ title, body }) => (
        <Card key={title}>
          <CardHeader title={title} />
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
      {contactEmail !== undefined && (
        <ListGroup>
          <ListRow
            hasChevron
            role="link"
            iconStyle={{ icon: Mail, color: 'water' }}
            title={t('plus.contact')}
            subtitle={contactEmail}
            // The promise rejects without a mail app. The row still shows the address.
            onPress={() => device.openUrl(`mailto:${contactEmail}`).catch(noop)}
          />
        </ListGroup>
      )}
    </SheetScreen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen documentKey="terms" />;
}

export function PrivacyPolicyScreen(): ReactElement {
  return <LegalScreen documentKey="privacyPolicy" />;
}
