import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { listSavedItems } from '../../database/saved-items';
import { getLocalDate } from '../../domain/local-date';
import { useDailySummary } from '../../hooks/use-daily-summaries';
import { useFormatters } from '../../hooks/use-formatters';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useToday } from '../../hooks/use-now';
import { useRelativeDates } from '../../hooks/use-relative-dates';
import { useSettings } from '../../hooks/use-settings';
import { ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { HealthRow } from './health-row';
import { MealTimesRow } from './meal-times-row';
import { PlanCard } from './plan-card';

function DailyUseSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatNumber } = useFormatters();
  const { goals } = useDailySummary(useToday());
  const savedItemCount = useLocalQuery(['savedItems'], listSavedItems).length;
  return (
    <>
      <SectionHeader title={t('settings.sections.day')} />
      <ListGroup>
        <ListRow
          hasChevron
          iconStyle={{ icon: Target, color: 'intake' }}
          title={t('settings.rows.goals')}
          value={t('common.kcalValue', { kcal: formatNumber(goals.intakeKcal) })}
          onPress={() => navigate('Goals')}
        />
        <MealTimesRow />
        <HealthRow />
        <ListRow
          hasChevron
          iconStyle={{ icon: Bookmark, color: 'fat' }}
          title={t('savedItems.title')}
          value={formatNumber(savedItemCount)}
          onPress={() => navigate('SavedItems')}
        />
      </ListGroup>
    </>
  );
}

function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { language, weightUnit } = useFormatters();
  const { appearance } = useSettings();
  return (
    <>
      <SectionHeader title={t('settings.sections.display')} />
      <ListGroup>
        <ListRow
          hasChevron
          iconStyle={{ icon: SunMoon, color: 'weight' }}
          title={t('settings.rows.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => navigate('Appearance')}
        />
        <ListRow
          hasChevron
          iconStyle={{ icon: Languages, color: 'water' }}
          title={t('settings.rows.languageAndUnits')}
          value={t('settings.languageAndUnit', {
            language: t(`settings.languages.${language}`),
            unit: weightUnit,
          })}
          onPress={() => navigate('LanguageAndUnits')}
        />
      </ListGroup>
    </>
  );
}

function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRelativeDate } = useRelativeDates();
  const { lastBackupAt } = useSettings();
  const lastBackupText =
    lastBackupAt === null ? undefined : formatRelativeDate(getLocalDate(new Date(lastBackupAt)));
  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <ListGroup>
        <ListRow
          hasChevron
          iconStyle={{ icon: Archive, color: 'steps' }}
          title={t('settings.rows.backup')}
          value={lastBackupText}
          onPress={() => navigate('Backup')}
        />
        <ListRow
          hasChevron
          iconStyle={{ icon: ArrowDownUp, color: 'salt' }}
          title={t('settings.rows.importExport')}
          onPress={() => navigate('ImportExport')}
        />
        <ListRow
          hasChevron
          iconStyle={{ icon: ShieldCheck, color: 'sleep' }}
          title={t('settings.rows.privacy')}
          onPress={() => navigate('Privacy')}
        />
      </ListGroup>
    </>
  );
}

function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.sections.about')} />
      <ListGroup>
        <ListRow
          hasChevron
          iconStyle={{ icon: Stethoscope, color: 'salt' }}
          title={t('settings.rows.disclaimer')}
          onPress={() => navigate('Disclaimer')}
        />
        <ListRow
          hasChevron
          iconStyle={{ icon: BookOpen, color: 'carb' }}
          title={t('settings.rows.foodSources')}
          onPress={() => navigate('FoodSources')}
        />
      </ListGroup>
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.title')}>
      <PlanCard />
      <DailyUseSection />
      <DisplaySection />
      <DataSection />
      <AboutSection />
    </StackScreen>
  );
}
