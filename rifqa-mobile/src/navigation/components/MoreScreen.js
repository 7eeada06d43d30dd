import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { IconBadge } from '../../components/display/IconBadge';
import { Card } from '../../components/layout/Card';
import { GreetingHeader } from '../../components/layout/GreetingHeader';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { TileGrid } from '../../components/layout/TileGrid';
import { useIsCurrentSeason } from '../../features/Seasons/seasons.hooks';
import { usePerson } from '../../services/accountStore';
import { listMenuSections } from '../screenAccess';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const person = usePerson();
  const isCurrentSeason = useIsCurrentSeason();
  return (
    <Screen header={<GreetingHeader />}>
      {listMenuSections(person, { isCurrentSeason }).map(({ key, tone, screens }) => (
        <Section key={key} title={t(`navigation.sections.${key}`)}>
          <TileGrid>
            {screens.map(({ name, icon, titleKey }) => (
              <Card
                key={name}
                testID="menu-tile"
                onPress={() => navigation.navigate(name)}
                className="grow gap-2.5"
              >
                <IconBadge icon={icon} tone={tone} />
                <AppText variant="strong">{t(titleKey)}</AppText>
              </Card>
            ))}
          </TileGrid>
        </Section>
      ))}
    </Screen>
  );
}
