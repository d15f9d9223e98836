import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { METRIC_STYLES } from '../../components/icon-styles';
import type { ImportAnswers, ImportQuestion } from '../../domain/csv-import';
import { WEIGHT_UNITS } from '../../domain/units';
import { useFormatters } from '../../hooks/use-formatters';
import { ListGroup, ListRow } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';

interface QuestionPromptProps {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
}

export function QuestionPrompt({ question, onAnswer }: QuestionPromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sample = question.sampleText;

  if (question.status === 'needsWeightUnit') {
    return (
      <CenteredState
        {...METRIC_STYLES.weight}
        title={t('importExport.import.weightUnitQuestion.title')}
        message={t('importExport.import.weightUnitQuestion.message', { sample })}
      >
        <ListGroup>
          {WEIGHT_UNITS.map((weightUnit) => (
            <ListRow
              key={weightUnit}
              hasChevron
              title={t(`settings.weightUnits.${weightUnit}`)}
              subtitle={`${sample} ${weightUnit}`}
              onPress={() => onAnswer({ weightUnit })}
            />
          ))}
        </ListGroup>
      </CenteredState>
    );
  }
  return (
    <CenteredState
      icon={CalendarDays}
      color="water"
      title={t('importExport.import.dateOrderQuestion.title', { sample })}
      message={t('importExport.import.dateOrderQuestion.message')}
    >
      <ListGroup>
        {question.readings.map(({ dateOrder, localDate }) => (
          <ListRow
            key={dateOrder}
            hasChevron
            title={formatDate(localDate, 'yearMonthDay')}
            subtitle={t(`importExport.import.dateOrders.${dateOrder}`)}
            onPress={() => onAnswer({ dateOrder })}
          />
        ))}
      </ListGroup>
    </CenteredState>
  );
}
