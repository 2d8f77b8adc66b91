import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, Page, Row, Section } from '../../components';
import { ADMIN_SECTIONS, type AdminRow } from '../../navigation/area';
import { AREAS, inOrder } from '../../navigation/areas';
import { useStack } from '../../navigation/routes';

const ROWS = inOrder(AREAS.flatMap(area => area.adminRows ?? []));

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('shell.admin.title')} refreshable>
      {ADMIN_SECTIONS.map(section => (
        <Section key={section} title={t(`shell.admin.${section}`)} gap={0}>
          {ROWS.filter(row => row.section === section).map(row => (
            <MenuRow key={row.route} {...row} />
          ))}
        </Section>
      ))}
    </Page>
  );
}

function MenuRow({
  icon,
  title,
  hint,
  route,
  useCount = () => undefined,
}: AdminRow): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const count = useCount();
  return (
    <Row
      leading={<IconDisc icon={icon} tone={count ? 'warn' : 'good'} />}
      title={t(title)}
      subtitle={hint && t(hint)}
      count={count}
      onPress={() => navigation.dispatch(CommonActions.navigate(route))}
    />
  );
}
